import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newId } from './ids.ts';
import type { Settings } from './settings.ts';

export interface Mailer {
  /** Plain text, so that nothing a member wrote can become markup. */
  send(to: { id: string; email: string }, subject: string, text: string): Promise<void>;
  /** Erases what the outbox holds for a member. */
  forget(userId: string): Promise<void>;
}

/** By SMTP or, when none is set, as .eml files under DATA_DIR/outbox. */
export function createMailer(settings: Settings): Mailer {
  const outboxOf = (userId: string): string => join(settings.DATA_DIR, 'outbox', userId);
  return {
    async send(to, subject, text) {
      const { createTransport } = await import('nodemailer');
      const from = settings.MAIL_FROM ?? `Guilda Anime <nao-responda@${new URL(settings.PUBLIC_URL).hostname}>`;
      const message = { from, to: to.email, subject, text };
      if (settings.SMTP_URL) return void (await createTransport(settings.SMTP_URL).sendMail(message));
      const written = await createTransport({ streamTransport: true, buffer: true }).sendMail(message);
      await mkdir(outboxOf(to.id), { recursive: true, mode: 0o700 });
      await writeFile(join(outboxOf(to.id), `${newId()}.eml`), written.message as Buffer);
    },
    forget: (userId) => rm(outboxOf(userId), { recursive: true, force: true }),
  };
}
