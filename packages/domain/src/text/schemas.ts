import * as z from 'zod';
import { countCodePoints } from './fold.ts';
import { formatNumber } from './format.ts';

// Control characters other than tab and line feed, and halves of surrogate pairs: PostgreSQL refuses or alters them.
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/u;
const VISIBLE = /[^\s\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/u;

export interface TextLimits {
  min?: number;
  max: number;
  /** Keeps line breaks. Otherwise each run of white space becomes one space. */
  multiline?: boolean;
}

/** Text as it is counted and stored: trimmed, composed, and with one kind of line end. */
export function cleanText(text: string, multiline = true): string {
  return (multiline ? text.replace(/\r\n?/g, '\n') : text.replace(/\s+/g, ' ')).normalize('NFC').trim();
}

function findTextFault(text: string, { min = 1, max }: TextLimits): string | null {
  if (text.length > max * 2 || countCodePoints(text) > max) return `Use no máximo ${formatNumber(max)} caracteres.`;
  if (UNSTORABLE.test(text)) return 'O texto tem um caractere de controle que não pode ser salvo.';
  if (min > 0 && !VISIBLE.test(text)) return 'O texto não pode ficar em branco.';
  return countCodePoints(text) < min ? `Escreva pelo menos ${formatNumber(min)} caracteres.` : null;
}

/** Any text that a person types. Lengths count code points after trimming, on the device and the server alike. */
export function textSchema(limits: TextLimits): z.ZodString {
  return z
    .string({ error: 'Preencha este campo com um texto.' })
    .overwrite((text) => cleanText(text, limits.multiline ?? false))
    .superRefine((text, context) => {
      const message = findTextFault(text, limits);
      if (message) context.addIssue({ code: 'custom', message });
    })
    .meta({ description: `${limits.min ?? 1} to ${limits.max} code points after trimming` });
}

/** A whole number in a range, with one message for every way to miss it. `subject` reads like "A nota". */
export function integerSchema(subject: string, min: number, max: number): z.ZodInt {
  const error = `${subject} deve ser um número inteiro de ${formatNumber(min)} a ${formatNumber(max)}.`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}
