import { memo, type ReactElement } from 'react';

import { useLatestRating } from '@/application/queries/values';
import { Badge } from '@/components/common/Badge';
import { Row } from '@/components/common/Stack';
import { SwipeRowCard } from '@/components/common/SwipeRowCard';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import type { Value } from '@/domain/records/types';
import { wideGap } from '@/domain/values/alignment';
import { t } from '@/i18n';
import { inLine, spoken } from '@/i18n/phrases';
import { showRecord } from '@/navigation/actions';
import { usePalette } from '@/theme/theme';

import { valueActions } from '../valueActions';

export const ValueRow = memo(function ValueRow({
  value,
  isSelected,
}: {
  value: Value;
  isSelected: boolean;
}): ReactElement {
  const { danger } = usePalette();
  const latest = useLatestRating(value.id);
  const gap = wideGap(value, latest ?? undefined);
  const gapText = gap !== undefined && t('values.gap', { gap });
  const domain = t(`values.domains.${value.domain}`);
  const scores = [
    t('values.importanceOf', { score: value.importance }),
    latest
      ? t('values.alignmentOf', { score: latest.score })
      : latest === null && t('values.unrated'),
  ];
  return (
    <SwipeRowCard
      title={value.name}
      label={spoken(value.name, domain, ...scores, gapText)}
      isCurrent={isSelected}
      cardStyle={gapText && { borderLeftColor: danger, borderLeftWidth: 5 }}
      actions={valueActions(value)}
      onPress={() => showRecord('values', value.id)}
    >
      <Titles title={value.name} subtitle={domain}>
        <Row wrap gap="xs">
          <Text variant="caption" tone="secondary">
            {inLine(...scores)}
          </Text>
          {gapText && <Badge icon="alert-circle" tone="danger" text={gapText} />}
        </Row>
      </Titles>
    </SwipeRowCard>
  );
});
