export { commentsFeature } from './routes.ts';
