export { xpFeature } from './routes.ts';
export { once, settleAwards, type AwardChange } from './service.ts';
export { rollStandings, updateStanding } from './standings.ts';
