export { Charts } from './components/charts';
export { Identity } from './components/identity';
export { useProfile } from './queries';
