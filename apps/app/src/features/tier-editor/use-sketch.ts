import { useRef, useState } from 'react';
import { useAutosave } from '../drafts';
import { draftKeyOf, toDraft, type Sketch } from '../tier-lists';

const MAX_UNDO = 100;

export interface Sketching {
  sketch: Sketch;
  /** Takes a function, because an upload can finish long after it began. */
  change(next: (sketch: Sketch) => Partial<Sketch>): void;
  /** Typing is not a step to undo. */
  setTitle(title: string): void;
  undo: (() => void) | null;
  autosave: ReturnType<typeof useAutosave>;
}

export function useSketch(id: string, initial: Sketch, isPublished: boolean): Sketching {
  const [history, setHistory] = useState({ sketch: initial, past: [] as Sketch[] });
  const latest = useRef(history);
  const autosave = useAutosave(draftKeyOf(id), isPublished);

  function commit(sketch: Sketch, past: Sketch[]): void {
    latest.current = { sketch, past };
    setHistory(latest.current);
    autosave.schedule(toDraft(id, sketch));
  }

  function undo(): void {
    const { sketch, past } = latest.current;
    commit({ ...sketch, ...past.at(-1), title: sketch.title }, past.slice(0, -1));
  }

  return {
    autosave,
    sketch: history.sketch,
    undo: history.past.length > 0 ? undo : null,
    setTitle: (title) => commit({ ...latest.current.sketch, title }, latest.current.past),
    change(next) {
      const { sketch, past } = latest.current;
      commit({ ...sketch, ...next(sketch) }, [...past.slice(1 - MAX_UNDO), sketch]);
    },
  };
}
