import { emailSchema, newPasswordSchema, passwordSchema, usernameSchema } from '@anime/domain/accounts';
import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { authorSchema } from '../schemas.ts';

export const accountErrors = defineErrors({
  emailTaken: { status: 409, field: 'email', message: 'Já existe uma conta com este e-mail.' },
  usernameTaken: { status: 409, field: 'username', message: 'Este nome de usuário já está em uso.' },
  wrongCredentials: { status: 401, message: 'E-mail ou senha incorretos.' },
});

export const meSchema = authorSchema.extend({
  email: z.string(),
  emailVerified: z.boolean(),
  hasGoogle: z.boolean(),
  xp: z.number(),
  adult: z.boolean(),
  publicActivity: z.boolean(),
  banned: z.boolean(),
  mutedUntil: z.number().nullable(),
  createdAt: z.number(),
});
export type Me = z.infer<typeof meSchema>;

export const sessionSchema = z.object({ token: z.string(), user: meSchema });
export type Session = z.infer<typeof sessionSchema>;

/** What every new account answers, however it signs in. */
export const newMemberSchema = z.object({
  username: usernameSchema,
  adult: z.boolean({ error: 'Diga se você tem 18 anos ou mais.' }),
  acceptTerms: z.literal(true, { error: 'É preciso aceitar os termos para criar a conta.' }),
  /** Defaults to on for adults and off for minors. */
  publicActivity: z.boolean().optional(),
});
export type NewMember = z.infer<typeof newMemberSchema>;

export const signUpSchema = newMemberSchema.extend({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const accountRoutes = defineRoutes({
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and a session',
    access: 'visitor',
    body: signUpSchema,
    response: sessionSchema,
    errors: [accountErrors.emailTaken, accountErrors.usernameTaken],
    limit: { calls: 300, seconds: 600 },
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Start a session with e-mail and password',
    access: 'visitor',
    body: signInSchema,
    response: sessionSchema,
    errors: [accountErrors.wrongCredentials],
    limit: { calls: 600, seconds: 600 },
  },
  signOut: { method: 'POST', path: '/auth/sign-out', summary: 'End this session', access: 'account' },
  getMe: { method: 'GET', path: '/me', summary: 'The signed-in member', access: 'account', response: meSchema },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Show or hide the activity of the member',
    access: 'account',
    body: z.object({ publicActivity: z.boolean({ error: 'Diga se a sua atividade é pública.' }) }),
    response: meSchema,
  },
});
