export { mediaFeature } from './routes.ts';
export { readImage, setImageUses } from './service.ts';
