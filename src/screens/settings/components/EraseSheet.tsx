import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/forms/TextField';
import { presentQuestion } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import { t } from '@/i18n';

function EraseSheet({ onAnswer }: { onAnswer(isConfirmed: boolean): void }): ReactElement {
  const [typed, setTyped] = useState('');
  const word = t('erasing.word');
  const isConfirmed = typed.trim() === word;
  const cancel = (): void => onAnswer(false);
  const footer = (
    <>
      <Button
        kind="danger"
        label={t('erasing.confirm')}
        disabled={!isConfirmed}
        onPress={() => onAnswer(true)}
      />
      <Button kind="secondary" label={t('common.cancel')} onPress={cancel} />
    </>
  );
  return (
    <Sheet hasCancel title={t('erasing.title')} onClose={cancel} footer={footer}>
      <Text tone="secondary">{t('erasing.body')}</Text>
      <TextField
        label={t('erasing.field', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
        onSubmit={() => isConfirmed && onAnswer(true)}
      />
    </Sheet>
  );
}

export function confirmErase(): Promise<boolean | undefined> {
  return presentQuestion((answer) => <EraseSheet onAnswer={answer} />);
}
