import type { TextFieldProps } from '../../../ui';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD: TextFieldProps = { ...VERBATIM, label: 'E-mail', inputMode: 'email', autoComplete: 'email' };
export const PASSWORD_FIELD: TextFieldProps = {
  ...VERBATIM,
  label: 'Senha',
  secureTextEntry: true,
  autoComplete: 'current-password',
};
export const NEW_PASSWORD_FIELD: TextFieldProps = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: 'Pelo menos 8 caracteres.',
};
export const USERNAME_FIELD: TextFieldProps = {
  ...VERBATIM,
  label: 'Nome de usuário',
  autoComplete: 'nickname',
  hint: 'De 3 a 20 caracteres. É assim que a comunidade vê você.',
};
