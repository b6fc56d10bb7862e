export { CELL_GAP, CELL_SIZE, TierCell, TierRow } from './components/tier-parts';
export { draftKeyOf, toDraft, useTierList, type Sketch } from './queries';
