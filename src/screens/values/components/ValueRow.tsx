import { memo, type ReactElement } from 'react';

import { useLatestRating } from '@/application/queries/values';
import { useJournal } from '@/application/store';
import { Badge } from '@/components/common/Badge';
import { Row } from '@/components/common/Stack';
import { SwipeRowCard } from '@/components/common/SwipeRowCard';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import type { Value } from '@/domain/records/types';
import { t } from '@/i18n';
import { inLine, spoken } from '@/i18n/phrases';
import { showRecord } from '@/navigation/actions';
import { usePalette } from '@/theme/theme';

import { valueActions } from '../valueActions';
import { gapText, scoreTexts } from '../wording';

export const ValueRow = memo(function ValueRow({
  value,
  isSelected,
}: {
  value: Value;
  isSelected: boolean;
}): ReactElement {
  const { danger } = usePalette();
  const today = useJournal((state) => state.today);
  const latest = useLatestRating(value.id, today);
  const gap = gapText(value, latest);
  const domain = t(`values.domains.${value.domain}`);
  const scores = scoreTexts(value, latest);
  return (
    <SwipeRowCard
      title={value.name}
      label={spoken(value.name, domain, ...scores, gap)}
      isCurrent={isSelected}
      cardStyle={gap !== undefined && { borderLeftColor: danger, borderLeftWidth: 5 }}
      actions={valueActions(value)}
      onPress={() => showRecord('values', value.id)}
    >
      <Titles title={value.name} subtitle={domain}>
        <Row wrap gap="xs">
          <Text variant="caption" tone="secondary">
            {inLine(...scores)}
          </Text>
          {gap && <Badge icon="alert-circle" tone="danger" text={gap} />}
        </Row>
      </Titles>
    </SwipeRowCard>
  );
});
