import { EXPORTED_SOURCES, writeExportedFacts } from '@anime/catalog';
import { animeSchema, keysOf } from '@anime/domain/catalog';
import type { Command } from 'commander';
import type { Context } from '../../platform/context.ts';
import type { WithContext } from '../../platform/feature.ts';
import { OperatorError } from '../../platform/settings.ts';
import { syncCatalog } from './service.ts';

async function sync(context: Context): Promise<void> {
  if (!context.settings.CATALOG_SYNC) throw new OperatorError('CATALOG_SYNC=off: nenhuma fonte foi consultada.');
  const failed = (await syncCatalog(context, new AbortController().signal)).filter((outcome) => 'failure' in outcome);
  if (failed.length > 0)
    throw new OperatorError(`Falharam, e seguem como estavam: ${failed.map(({ source }) => source).join(', ')}.`);
}

export async function exportFacts({ db }: Context, folder: string): Promise<number> {
  const rows = await db
    .selectFrom('catalogFacts')
    .selectAll()
    .where('source', 'in', keysOf(EXPORTED_SOURCES))
    .orderBy('animeId')
    .execute();
  await writeExportedFacts(
    folder,
    rows.map(({ source, animeId, facts }) => ({ source, id: animeId, facts: JSON.parse(facts) })),
  );
  return rows.length;
}

async function report({ catalog: { titles } }: Context): Promise<void> {
  console.log(`${titles.length} títulos`);
  for (const field of keysOf(animeSchema.shape)) {
    const sources = titles.flatMap(({ origins }) => origins[field] ?? []);
    const counts = [...Map.groupBy(sources, String)].map(([source, { length }]) => `${source} ${length}`);
    const share = `${((100 * sources.length) / titles.length).toFixed(1)}%`;
    if (!['mal_id', 'rank', 'origins'].includes(field))
      console.log(`${field.padEnd(12)}${share.padStart(7)}  ${counts.join(', ')}`);
  }
}

export function addCatalogCommands(program: Command, withContext: WithContext): void {
  const catalog = program.command('catalog').description('cuida do catálogo');
  catalog
    .command('sync')
    .description('baixa as fontes agora')
    .action(() => withContext(sync));
  catalog
    .command('report')
    .description('mostra a cobertura de cada campo, por fonte')
    .action(() => withContext(report));
  catalog
    .command('export')
    .description('grava os dados sincronizados e as correções, que a próxima compilação embute no app')
    .argument('[folder]', 'pasta de destino', 'packages/catalog/synced')
    .action((folder: string) =>
      withContext(async (context) => console.log(`${await exportFacts(context, folder)} registros em ${folder}`)),
    );
}
