import * as z from 'zod';
import { foldText } from '../text/index.ts';

const EMAIL_ERROR = 'Informe um e-mail válido, como nome@exemplo.com.';
const USERNAME_LENGTH_ERROR = 'O nome de usuário deve ter de 3 a 20 caracteres.';

export const emailSchema = z
  .string({ error: EMAIL_ERROR })
  .trim()
  .toLowerCase()
  .max(254, 'O e-mail deve ter no máximo 254 caracteres.')
  .regex(z.regexes.html5Email, EMAIL_ERROR)
  .regex(/@.+\./, EMAIL_ERROR);

/** A password being checked. Keyboards compose accents differently, so it is normalised. */
export const passwordSchema = z
  .string({ error: 'Informe a senha.' })
  .normalize('NFC')
  .min(1, 'Informe a senha.')
  .max(200, 'A senha deve ter no máximo 200 caracteres.');

export const newPasswordSchema = passwordSchema.min(8, 'A senha deve ter pelo menos 8 caracteres.');

/** Latin letters only, so that nobody can pose as another member with look-alike letters of other scripts. */
export const usernameSchema = z
  .string({ error: USERNAME_LENGTH_ERROR })
  .trim()
  .normalize('NFC')
  .min(3, USERNAME_LENGTH_ERROR)
  .max(20, USERNAME_LENGTH_ERROR)
  .regex(
    /^[\wÀ-ÖØ-öø-ÿ]+([.-][\wÀ-ÖØ-öø-ÿ]+)*$/,
    'Use só letras, números e "_", sem espaços; ponto e hífen, só no meio.',
  );

/** Two usernames with the same key are the same name. */
export function usernameKey(username: string): string {
  return foldText(username.trim());
}
