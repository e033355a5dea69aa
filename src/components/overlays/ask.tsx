import type { ReactElement, ReactNode } from 'react';

import { t } from '@/i18n';

import { presentQuestion } from './overlays';
import { Sheet } from './Sheet';
import { Button, type ButtonKind } from '../common/Button';
import { Text } from '../common/Text';

export interface Choice<Answer> {
  label: string;
  answer: Answer;
  kind?: ButtonKind;
}

interface Wording {
  title: string;
  body: string;
  details?: ReactNode;
  cancelLabel?: string;
}

interface Props<Answer> extends Wording {
  choices: Choice<Answer>[];
  onAnswer(answer: Answer | undefined): void;
}

function Question<Answer>({
  title,
  body,
  details,
  choices,
  cancelLabel,
  onAnswer,
}: Props<Answer>): ReactElement {
  const cancel = (): void => onAnswer(undefined);
  return (
    <Sheet
      title={title}
      onClose={cancel}
      hasCancel
      footer={
        <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={cancel} />
      }
    >
      <Text tone="secondary">{body}</Text>
      {details}
      {choices.map(({ label, answer, kind }, place) => (
        <Button key={place} label={label} kind={kind} onPress={() => onAnswer(answer)} />
      ))}
    </Sheet>
  );
}

/** Gives `undefined` when the user backs out. */
export function ask<Answer>(
  wording: Wording,
  choices: Choice<Answer>[],
): Promise<Answer | undefined> {
  return presentQuestion((answer) => <Question {...wording} choices={choices} onAnswer={answer} />);
}

export async function confirm(
  wording: Wording,
  label: string,
  kind: ButtonKind = 'danger',
): Promise<boolean> {
  return (await ask(wording, [{ label, kind, answer: true }])) ?? false;
}
