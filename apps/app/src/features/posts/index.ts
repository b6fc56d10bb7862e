export { Composer, type Composed } from './components/composer';
export { PostView } from './components/post-view';
export { SpoilerCover } from './components/spoiler-cover';
