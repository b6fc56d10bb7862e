export const ACTIVITY_SWITCH = {
  label: 'Mostrar minha atividade',
  detail: 'Outros membros veem sua lista, o que você está assistindo e sua posição no ranking.',
};
