export { contentActions, sanctionActions } from './actions';
