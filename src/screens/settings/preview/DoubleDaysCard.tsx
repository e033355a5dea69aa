import type { ReactElement } from 'react';

import { useJournal } from '@/application/store';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { OneOf } from '@/components/forms/Choices';
import type { DoubleAnswer, DoubleDay } from '@/domain/backup/facts';
import { toDay } from '@/domain/calendar';
import { t } from '@/i18n';
import { dayAndMonth } from '@/i18n/dates';
import { inLine } from '@/i18n/phrases';

import { FirstFew } from './FirstFew';

const ANSWERS: DoubleAnswer[] = ['usual', 'once', 'add'];

interface Props {
  days: DoubleDay[];
  answer: DoubleAnswer;
  onAnswer(answer: DoubleAnswer): void;
}

export function DoubleDaysCard({ days, answer, onAnswer }: Props): ReactElement {
  const today = useJournal((state) => state.today);
  const title = t('importing.doubles.title', { count: days.length });
  // Where all days share one default, a third choice would only repeat it.
  const [first, second] = new Set(days.map(({ usual }) => usual));
  const shared = second ? undefined : first;
  return (
    <Card title={title}>
      <OneOf
        label={t('importing.doubles.question')}
        options={ANSWERS.slice(shared ? 1 : 0).map((value) => ({
          value,
          label: t(`importing.doubles.answers.${value}`),
        }))}
        value={answer === 'usual' ? (shared ?? answer) : answer}
        onChange={onAnswer}
      />
      {!shared && answer === 'usual' && (
        <Text variant="caption" tone="secondary">
          {t('importing.doubles.usual')}
        </Text>
      )}
      <FirstFew
        title={title}
        items={days}
        renderItem={({ name, date, onDevice, inFile, usual }) => (
          <Row>
            <Titles
              title={inLine(name, dayAndMonth(toDay(date), today, 'short'))}
              subtitle={t(`importing.doubles.days.${answer === 'usual' ? usual : answer}`, {
                onDevice,
                inFile,
              })}
            />
          </Row>
        )}
      />
    </Card>
  );
}
