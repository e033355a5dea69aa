import type { ReactElement } from 'react';

import { showToast } from '@/application/toasts';
import { present } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import { t } from '@/i18n';

import type { Outcome } from '../dataFlows';
import { OutcomeNote } from './OutcomeNote';

function RefusalSheet({ outcome, onClose }: { outcome: Outcome; onClose(): void }): ReactElement {
  return (
    <Sheet title={t('importing.refusedTitle')} onClose={onClose}>
      <OutcomeNote flow="import" outcome={outcome} />
    </Sheet>
  );
}

/** For a screen that has no place for the result. A refusal is too long for a toast. */
export function showImportOutcome(outcome: Outcome): void {
  const { kind, text, action } = outcome;
  if (kind === 'error') present((close) => <RefusalSheet outcome={outcome} onClose={close} />);
  else showToast({ message: text, actions: action && [action], testID: 'import-done' });
}
