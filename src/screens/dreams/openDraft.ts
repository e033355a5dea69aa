import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenDraft = create<{ id?: string }>(() => ({}));

/** The draft that the editor has open, which the list need not offer. */
export const useOpenDraftId = (): string | undefined => useOpenDraft((state) => state.id);

export function useMarkDraftOpen(id: string): void {
  useEffect(() => {
    useOpenDraft.setState({ id });
    return () => useOpenDraft.setState((state) => (state.id === id ? { id: undefined } : state));
  }, [id]);
}
