import type { ContentType, Notice } from '@anime/contract';
import { formatDateTime } from '../../ui';

export const CONTENT_NAMES: Record<ContentType, string> = {
  chat: 'Mensagem',
  comment: 'Comentário',
  review: 'Resenha',
  tierlist: 'Tier list',
  poll: 'Votação',
  article: 'Artigo',
  profile: 'Perfil',
  image: 'Imagem',
};

export const APPEAL_STATES = { open: 'Recurso em análise', granted: 'Recurso aceito', denied: 'Recurso negado' };

const ROLE_NAMES: Record<string, string> = { member: 'membro', editor: 'editor', moderator: 'moderador' };

export function describeDetail({ action, detail }: Notice): string {
  if (!detail) return '';
  return action === 'mute' ? ` até ${formatDateTime(Number(detail))}` : `: ${ROLE_NAMES[detail]}`;
}
