import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { beginDraft, keepDraft } from '@/application/dreams';
import type { Form } from '@/components/forms/useForm';
import type { DreamForm } from '@/domain/dreams/form';

const AUTOSAVE_MS = 400;

/** Keeps the form as a draft. It saves on a beat, not after a pause, since dictation never pauses. */
export function useAutosave(draftId: string, { values, isDirty }: Form<DreamForm>): void {
  const [session] = useState(() => beginDraft(draftId));
  const draft = isDirty ? values : undefined;
  const lastTried = useRef(JSON.stringify(draft));
  const hasFailed = useRef(false);

  const save = useEffectEvent(async (evenIfUnchanged: boolean) => {
    const json = JSON.stringify(draft);
    if (json === lastTried.current && !evenIfUnchanged) return;
    lastTried.current = json;
    hasFailed.current = !(await keepDraft(session, draft));
  });

  useEffect(() => {
    const beat = setInterval(() => save(false), AUTOSAVE_MS);
    // Leaving is the last chance, also for a draft whose write failed.
    const leaving = AppState.addEventListener('change', () => save(hasFailed.current));
    return () => {
      clearInterval(beat);
      leaving.remove();
    };
  }, []);
}
