import type { ReactElement } from 'react';

import { useJournal } from '@/application/store';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import type { ComingBack, OverwrittenText } from '@/domain/backup/facts';
import { isIsoDate, toDay, type Day } from '@/domain/calendar';
import { aroundDifference } from '@/domain/difference';
import { t } from '@/i18n';
import { dayAndMonth } from '@/i18n/dates';
import { inLine, spoken } from '@/i18n/phrases';

import { FirstFew } from './FirstFew';

/** A record without a name goes by its date. */
const nameText = (name: string, today: Day): string =>
  isIsoDate(name) ? dayAndMonth(toDay(name), today, 'short') : name;

function Overwritten({ name, list, field, before, after }: OverwrittenText): ReactElement {
  const today = useJournal((state) => state.today);
  const [lost, kept] = aroundDifference(before, after);
  return (
    <Column>
      <Text variant="label">{nameText(name, today)}</Text>
      <Text variant="caption" tone="secondary">
        {inLine(t(`importing.lists.${list}`), t(`importing.fields.${field}`))}
      </Text>
      <Text variant="caption">{t('importing.overwritten.before', { text: lost })}</Text>
      <Text variant="caption">
        {after
          ? t('importing.overwritten.after', { text: kept })
          : t('importing.overwritten.cleared')}
      </Text>
    </Column>
  );
}

export function OverwrittenCard({ texts }: { texts: OverwrittenText[] }): ReactElement {
  const title = t('importing.overwritten.title', { count: texts.length });
  return (
    <Card title={title}>
      <FirstFew title={title} items={texts} renderItem={(text) => <Overwritten {...text} />} />
    </Card>
  );
}

export function ComingBackCard({ groups }: { groups: ComingBack[] }): ReactElement {
  const today = useJournal((state) => state.today);
  return (
    <Card title={t('importing.comingBack.title')}>
      <Text variant="caption" tone="secondary">
        {t('importing.comingBack.body')}
      </Text>
      {groups.map(({ list, count, names }) => (
        <Row key={list}>
          <Titles
            title={t(`importing.lists.${list}`)}
            subtitle={spoken(
              ...names.map((name) => nameText(name, today)),
              count > names.length &&
                t('importing.comingBack.others', { size: count - names.length }),
            )}
          />
        </Row>
      ))}
    </Card>
  );
}
