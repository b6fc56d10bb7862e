export { privacyFeature } from './routes.ts';
export { deleteAgain } from './service.ts';
