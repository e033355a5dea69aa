import { useDeferredValue, useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { OneOf, type Option } from '@/components/forms/Choices';
import { present } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import { planMove, type Choice, type Destination, type PlannedHabit } from '@/domain/imports/plan';
import type { Reading } from '@/domain/imports/tables/read';
import { t } from '@/i18n';
import { dayAndMonth } from '@/i18n/dates';

import { PlannedRow } from './PlannedRow';
import { leftOutTexts, quoted } from './wording';

const ROWS_DRAWN_FIRST = 8;

interface Preview {
  readings: Reading[];
  destination: Destination;
  /** Resolves to whether it was stored. If not, the sheet stays for another try. */
  onMerge(plan: PlannedHabit[]): Promise<boolean>;
}

function MovePreviewSheet({
  readings,
  destination,
  onMerge,
  onClose,
}: Preview & { onClose(): void }): ReactElement {
  const [answer, setAnswer] = useState(readings.length === 1 ? '0' : undefined);
  const [choices, setChoices] = useState<ReadonlyMap<string, Choice>>(new Map());
  const [wasRefused, setRefused] = useState(false);
  const rowsDrawn = useDeferredValue(Infinity, ROWS_DRAWN_FIRST);

  const tracker = readings[Number(answer)]?.tracker;
  const plan = tracker ? planMove(tracker, destination, choices) : [];
  const isEmpty = plan.every(({ isLeftOut }) => isLeftOut);
  const examples = readings.flatMap(({ example }) => example ?? []);

  async function merge(): Promise<void> {
    if (isEmpty) setRefused(true);
    else if (await onMerge(plan)) onClose();
  }

  const footer = (
    <>
      {wasRefused && tracker && isEmpty && <Note kind="error" text={t('moving.noneChosen')} />}
      <Button label={t('importing.merge')} onPress={merge} />
    </>
  );
  return (
    <Sheet
      title={t(`moving.title.${readings[0]?.tracker.source ?? 'table'}`)}
      subtitle={t('moving.subtitle')}
      onClose={onClose}
      footer={footer}
    >
      {examples[0] && (
        <OneOf
          label={t('moving.dateQuestion', { text: quoted(examples[0].text) })}
          options={examples.map(({ day }, place): Option<string | undefined> => ({
            value: String(place),
            label: dayAndMonth(day, destination.viewpoint.today),
          }))}
          value={answer}
          onChange={setAnswer}
          error={wasRefused && !tracker ? t('moving.dateNeeded') : undefined}
        />
      )}
      {leftOutTexts(tracker?.leftOut ?? []).map((text) => (
        <Note key={text} text={text} />
      ))}
      {plan.slice(0, rowsDrawn).map((planned) => {
        const { key } = planned.tracked;
        return (
          <PlannedRow
            key={key}
            planned={planned}
            destination={destination}
            onChoose={(choice) =>
              setChoices((earlier) => new Map(earlier).set(key, { ...earlier.get(key), ...choice }))
            }
          />
        );
      })}
    </Sheet>
  );
}

export function showMovePreview(preview: Preview): void {
  present((close) => <MovePreviewSheet {...preview} onClose={close} />);
}
