import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { beginDraft, keepDraft } from '@/application/dreams';
import type { DreamDraft } from '@/domain/dreams/form';

const AUTOSAVE_MS = 400;

/**
 * Keeps `edits` as a draft. It saves on a beat, not after a pause, since dictation never pauses.
 * Returns a function that saves at once, and resolves to whether the draft is safe.
 */
export function useAutosave(
  draftId: string,
  edits: DreamDraft['form'] | undefined,
  stored: DreamDraft['form'] | undefined,
): () => Promise<boolean> {
  const [session] = useState(() => beginDraft(draftId));
  const lastTry = useRef({ json: JSON.stringify(stored), isKept: Promise.resolve(true) });

  function save(): Promise<boolean> {
    lastTry.current = { json: JSON.stringify(edits), isKept: keepDraft(session, edits) };
    return lastTry.current.isKept;
  }
  const wasTried = (): boolean => JSON.stringify(edits) === lastTry.current.json;
  const saveNow = async (): Promise<boolean> =>
    (wasTried() && (await lastTry.current.isKept)) || save();

  const onBeat = useEffectEvent(() => void (wasTried() || save()));
  // Leaving is the last chance, also for a draft whose write failed.
  const onLeaving = useEffectEvent(saveNow);
  useEffect(() => {
    const beat = setInterval(() => onBeat(), AUTOSAVE_MS);
    const leaving = AppState.addEventListener('change', () => onLeaving());
    return () => {
      clearInterval(beat);
      leaving.remove();
    };
  }, []);

  // A cleared form closes without a question, which may be before the next beat.
  const isCleared = edits === undefined;
  useEffect(() => {
    if (isCleared) onBeat();
  }, [isCleared]);

  return saveNow;
}
