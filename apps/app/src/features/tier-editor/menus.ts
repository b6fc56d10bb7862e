import { invalidInput, TIER_LIMITS } from '@anime/contract';
import { textSchema } from '@anime/domain/text';
import { removeTier, swapTiers } from '@anime/domain/tier-lists';
import { openMenu, openPrompt } from '../../ui';
import type { Sketching } from './use-sketch';

export function askTierName(initial: string, onName: (label: string) => void): void {
  function onSubmit(text: string): void {
    const { data, error } = textSchema({ max: TIER_LIMITS.tierLabel }).safeParse(text);
    if (error) throw invalidInput(error.issues);
    onName(data);
  }
  openPrompt({
    title: 'Faixa',
    label: 'Nome da faixa',
    limit: TIER_LIMITS.tierLabel,
    initial,
    submit: 'Salvar',
    onSubmit,
  });
}

export function openTierMenu({ sketch: { tiers }, change }: Sketching, position: number): void {
  const name = tiers[position]?.label ?? '';
  const rename = (label: string): void =>
    change((sketch) => ({ tiers: sketch.tiers.map((tier, n) => (n === position ? { ...tier, label } : tier)) }));
  openMenu(`Faixa ${name}`, [
    { label: 'Renomear', onPress: () => askTierName(name, rename) },
    position > 0 && { label: 'Subir', onPress: () => change((sketch) => swapTiers(sketch, position, position - 1)) },
    position < tiers.length - 1 && {
      label: 'Descer',
      onPress: () => change((sketch) => swapTiers(sketch, position, position + 1)),
    },
    tiers.length > 1 && {
      label: 'Remover faixa',
      danger: true,
      onPress: () => change((sketch) => removeTier(sketch, position)),
    },
  ]);
}
