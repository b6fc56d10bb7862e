export { reviewsFeature } from './routes.ts';
export { publicReviews } from './queries.ts';
