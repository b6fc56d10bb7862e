import { useEffect, useRef, useState } from 'react';
import { showError } from '../../ui';
import { saveDraft, useDraft, type Draft } from './state';

const PAUSE_MS = 700;

export interface Autosave {
  /** Call it with each change. */
  schedule(draft: Draft): void;
  flush(): Promise<void>;
  cancel(): void;
  status: string;
}

const STATUSES = {
  sent: 'Rascunho salvo',
  unsent: 'Rascunho salvo neste aparelho',
  local: 'Alterações guardadas neste aparelho até você publicar',
};

/** Saves after a pause in the changes, and on leaving the screen. */
export function useAutosave(key: string, isPublished: boolean): Autosave {
  const stored = useDraft(key);
  const waiting = useRef<{ save(): Promise<void>; timer: ReturnType<typeof setTimeout> }>(null);
  const [isWaiting, setWaiting] = useState(false);

  function cancel(): void {
    clearTimeout(waiting.current?.timer);
    waiting.current = null;
  }

  function schedule(draft: Draft): void {
    async function save(): Promise<void> {
      cancel();
      await saveDraft(key, draft, isPublished).then(() => setWaiting(waiting.current !== null), showError);
    }
    cancel();
    setWaiting(true);
    waiting.current = { save, timer: setTimeout(save, PAUSE_MS) };
  }

  useEffect(() => () => void waiting.current?.save(), []);
  const status = isWaiting
    ? 'Salvando…'
    : stored?.refusal
      ? `Salvo só neste aparelho. ${stored.refusal}`
      : stored
        ? STATUSES[stored.status]
        : 'O que você fizer aqui é salvo sozinho';
  return { schedule, cancel, status, flush: async () => waiting.current?.save() };
}
