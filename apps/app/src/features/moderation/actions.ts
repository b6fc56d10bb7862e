import {
  MAX_REASON_LENGTH,
  REPORT_REASONS,
  type Author,
  type ModerationTarget,
  type Sanction,
  type Verdict,
} from '@anime/contract';
import { isStaff } from '@anime/domain/accounts';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { api, currentMember, queryClient, withMember } from '../../api';
import { openConfirmation, openMenu, openPrompt, optionsOf, showError, showToast, type MenuItem } from '../../ui';

const refreshAll = (): void => void queryClient.invalidateQueries();

export function askReason(title: string, act: (reason: string) => Promise<unknown>): void {
  const onSubmit = (reason: string): Promise<void> =>
    act(reason)
      .then(() => showToast('Decisão registrada'))
      .then(refreshAll);
  openPrompt({
    title,
    label: 'Motivo',
    hint: 'Fica no registro, e o membro pode lê-lo.',
    limit: MAX_REASON_LENGTH,
    submit: 'Confirmar',
    onSubmit,
  });
}

export function askVerdict(title: string, { targetType, targetId }: ModerationTarget, action: Verdict['action']): void {
  askReason(title, (reason) => api.giveVerdict({ body: { targetType, targetId, action, reason } }));
}

function askReport(target: ModerationTarget): void {
  const report = (reason: keyof typeof REPORT_REASONS): Promise<void> =>
    api.report({ body: { ...target, reason } }).then(() => showToast('Denúncia enviada à equipe'), showError);
  openMenu(
    'Qual é o problema?',
    optionsOf(REPORT_REASONS).map(({ value, label }) => ({ label, onPress: () => report(value) })),
  );
}

function askBlock({ id, username }: Author): void {
  openConfirmation({
    title: `Bloquear ${username}?`,
    message: 'Vocês deixam de ver o que o outro publica. Dá para desfazer nas configurações.',
    action: {
      label: 'Bloquear',
      onPress: () => api.block({ params: { id } }).then(() => queryClient.resetQueries(), showError),
    },
  });
}

/** For the menu of any content: report and block, and for staff, hide. `noun` tells two targets of one menu apart. */
export function contentActions(target: ModerationTarget, author: Author | null, noun?: string): MenuItem[] {
  const me = currentMember();
  if (me && me.id === author?.id) return [];
  const named = (verb: string): string => (noun ? `${verb} ${noun}` : verb);
  const items = [
    { label: named('Denunciar'), icon: Flag, onPress: () => withMember(() => askReport(target)) },
    author &&
      !noun && { label: `Bloquear ${author.username}`, icon: Ban, onPress: () => withMember(() => askBlock(author)) },
    me &&
      isStaff(me.role) && {
        label: named('Ocultar'),
        icon: EyeOff,
        danger: true,
        onPress: () => askVerdict(named('Ocultar'), target, 'hide'),
      },
  ];
  return items.filter((item) => !!item);
}

type Unreasoned<Union> = Union extends unknown ? Omit<Union, 'reason'> : never;

const SANCTIONS: Record<string, Unreasoned<Sanction>> = {
  Advertir: { action: 'warn' },
  'Silenciar por 1 dia': { action: 'mute', hours: 24 },
  'Silenciar por 7 dias': { action: 'mute', hours: 168 },
  'Retirar o silêncio': { action: 'unmute' },
  Banir: { action: 'ban' },
  'Retirar o banimento': { action: 'unban' },
  'Tirar do ranking': { action: 'exclude' },
  'Devolver ao ranking': { action: 'include' },
  'Tornar editor': { action: 'role', role: 'editor' },
  'Tornar moderador': { action: 'role', role: 'moderator' },
  'Tornar membro comum': { action: 'role', role: 'member' },
};

/** Empty for anybody but a moderator. */
export function sanctionActions({ id, username }: Author): MenuItem[] {
  const me = currentMember();
  if (me?.role !== 'moderator' || me.id === id) return [];
  const items = Object.entries(SANCTIONS).map(([label, sanction]) => ({
    label,
    onPress: () => askReason(label, (reason) => api.sanction({ params: { id }, body: { ...sanction, reason } })),
  }));
  return [{ label: 'Moderar conta', onPress: () => openMenu(username, items) }];
}
