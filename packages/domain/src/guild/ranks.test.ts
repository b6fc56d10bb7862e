import { nextRankFor, rankFor } from './ranks.ts';

test.each([
  [0, 'Novato', 'Aprendiz'],
  [99, 'Novato', 'Aprendiz'],
  [100, 'Aprendiz', 'Guerreiro'],
  [500, 'Guerreiro', 'Veterano'],
  [1500, 'Veterano', 'Mestre'],
  [14999, 'Mestre', 'Lenda'],
  [15000, 'Lenda', undefined],
])('%i XP is %s, then %s', (xp, rank, next) => {
  expect([rankFor(xp).name, nextRankFor(xp)?.name]).toEqual([rank, next]);
});
