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
  const kept = useRef(JSON.stringify(draft));

  const save = useEffectEvent(() => {
    const json = JSON.stringify(draft);
    if (json === kept.current) return;
    kept.current = json;
    void keepDraft(session, draft);
  });

  useEffect(() => {
    const beat = setInterval(() => save(), AUTOSAVE_MS);
    const leaving = AppState.addEventListener('change', () => save());
    return () => {
      clearInterval(beat);
      leaving.remove();
    };
  }, []);
}
