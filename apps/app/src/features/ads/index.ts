export { AdSlot } from './components/ad-slot';
