import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useLatestRatings } from '@/application/queries/values';
import { useJournal } from '@/application/store';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { t } from '@/i18n';

import { PairedBars } from './components/PairedBars';

export function ValuesOverview(): ReactElement {
  const today = useJournal((state) => state.today);
  const values = useJournal(
    useShallow((state) => state.values.filter(({ archived }) => !archived)),
  );
  const ratings = useLatestRatings(
    values.map(({ id }) => id),
    today,
  );
  if (values.length === 0)
    return <EmptyState icon="compass-outline" body={t('values.overview.empty')} />;

  const pairs = values.map((value, place) => ({ value, latest: ratings[place] ?? null }));
  return (
    <Page header={{ title: t('values.overview.title') }}>
      {!ratings.includes(undefined) && (
        <Card title={t('values.overview.chart')} gap="md">
          <PairedBars pairs={pairs} />
          <Text variant="caption" tone="secondary">
            {t('values.overview.hint')}
          </Text>
        </Card>
      )}
    </Page>
  );
}
