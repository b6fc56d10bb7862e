export { OwnAvatar } from './components/own-avatar';
export { chooseImage, uploadImage } from './upload';
