export { notificationsFeature } from './routes.ts';
export { notify } from './service.ts';
