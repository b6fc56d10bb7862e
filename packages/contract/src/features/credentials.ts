import { emailSchema, newPasswordSchema, passwordSchema } from '@anime/domain/accounts';
import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { idParams } from '../schemas.ts';
import { accountErrors, meSchema, newMemberSchema, sessionSchema } from './accounts.ts';

export const credentialErrors = defineErrors({
  wrongPassword: { status: 403, field: 'currentPassword', message: 'A senha atual não confere.' },
  noPassword: {
    status: 409,
    field: 'currentPassword',
    message: 'Sua conta ainda não tem senha. Crie uma por "Esqueci minha senha".',
  },
  linkExpired: { status: 410, message: 'Este link expirou ou já foi usado. Peça outro.' },
  googleOff: { status: 403, message: 'Este servidor não aceita entrar com o Google.' },
  googleRefused: { status: 401, message: 'Não foi possível confirmar sua conta Google. Tente de novo.' },
  googleEmailTaken: {
    status: 409,
    message: 'Já existe uma conta com este e-mail. Entre com a senha e vincule o Google nas configurações.',
  },
  googleTaken: { status: 409, message: 'Esta conta Google já está vinculada a outro membro.' },
});

const idToken = z.string().max(4096);
const secret = z.string().max(100);

export const forgotPasswordSchema = z.object({ email: emailSchema });
export const resetPasswordSchema = z.object({ secret, password: newPasswordSchema });
export const changePasswordSchema = z.object({ currentPassword: passwordSchema, password: newPasswordSchema });
export const changeEmailSchema = z.object({ currentPassword: passwordSchema, email: emailSchema });

const open = { method: 'POST', access: 'visitor', limit: { calls: 300, seconds: 600 } } as const;
const own = { method: 'PUT', access: 'account', response: meSchema } as const;

export const credentialRoutes = defineRoutes({
  signInWithGoogle: {
    ...open,
    path: '/auth/google',
    summary: 'Start a session with a Google ID token. A new member gets no session until they send `newMember`',
    body: z.object({ idToken, newMember: newMemberSchema.optional() }),
    response: z.object({ session: sessionSchema.nullable() }),
    errors: [credentialErrors.googleRefused, credentialErrors.googleEmailTaken, accountErrors.usernameTaken],
  },
  linkGoogle: {
    ...own,
    path: '/me/google',
    summary: 'Link a Google account to this one',
    body: z.object({ idToken }),
    errors: [credentialErrors.googleRefused, credentialErrors.googleTaken],
  },
  forgotPassword: {
    ...open,
    path: '/auth/forgot-password',
    summary: 'Mail a reset link. The reply is the same for any address',
    body: forgotPasswordSchema,
  },
  resetPassword: {
    ...open,
    path: '/auth/reset-password',
    summary: 'Set a password by a mailed link, ending every session',
    body: resetPasswordSchema,
    response: sessionSchema,
    errors: [credentialErrors.linkExpired],
  },
  verifyEmail: {
    ...open,
    path: '/auth/verify-email',
    summary: 'Confirm an address by a mailed link',
    body: z.object({ secret }),
    errors: [credentialErrors.linkExpired],
  },
  requestVerification: {
    method: 'POST',
    path: '/me/email/verification',
    summary: 'Mail a confirmation link',
    access: 'account',
  },
  changePassword: {
    ...own,
    path: '/me/password',
    summary: 'Change the password, ending the other sessions',
    body: changePasswordSchema,
    errors: [credentialErrors.wrongPassword],
  },
  changeEmail: {
    ...own,
    path: '/me/email',
    summary: 'Change the address',
    body: changeEmailSchema,
    errors: [credentialErrors.wrongPassword, accountErrors.emailTaken],
  },
  listSessions: {
    method: 'GET',
    path: '/me/sessions',
    summary: "The member's sessions",
    access: 'account',
    response: z.object({
      items: z.array(z.object({ id: z.string(), device: z.string(), lastSeenAt: z.number(), current: z.boolean() })),
    }),
  },
  endSession: {
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'End one session',
    access: 'account',
    params: idParams,
  },
});
