export { guildFeature } from './routes.ts';
