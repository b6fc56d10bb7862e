export { editorialFeature } from './routes.ts';
