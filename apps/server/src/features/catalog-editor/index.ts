export { catalogEditorFeature } from './routes.ts';
