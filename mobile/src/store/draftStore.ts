import { create } from 'zustand';

interface Draft {
  discard: () => void;
}

/** The mounted forms whose values differ from their defaults. */
const useDraftStore = create<{ drafts: Draft[] }>(() => ({ drafts: [] }));

/** Registers draft until the returned function is called. */
export function registerDraft(draft: Draft): () => void {
  useDraftStore.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
  return () =>
    useDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter((item) => item !== draft) }));
}

export function discardDrafts(): void {
  for (const draft of useDraftStore.getState().drafts) draft.discard();
}

export function useHasDrafts(): boolean {
  return useDraftStore(({ drafts }) => drafts.length > 0);
}
