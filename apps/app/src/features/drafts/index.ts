export { dropDraft, saveDraft, useDraft, useDrafts, useUnsentDrafts, type Draft } from './state';
export { useAutosave } from './use-autosave';
