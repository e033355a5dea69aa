import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { AlignmentRating, Value } from '@/domain/records/types';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { radius, space } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { themedStyles } from '@/theme/theme';

import { gapText, scoreTexts } from '../wording';

const MEASURES = ['importance', 'alignment'] as const;
const TOP_SCORE = 10;
const BAR_HEIGHT = 12;
const FIGURE_WIDTH = 28;

interface Pair {
  value: Value;
  /** `null` for a value that is not rated yet. */
  latest: AlignmentRating | null;
}

function Bar({
  measure,
  score,
}: {
  measure: (typeof MEASURES)[number];
  score: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="none">
      <View style={[styles.bar, styles[measure], { flex: score }]} />
      <Text variant="caption" style={[styles.figure, { width: FIGURE_WIDTH * useTextScale() }]}>
        {score}
      </Text>
      <View style={{ flex: TOP_SCORE - score }} />
    </Row>
  );
}

function PairRow({ value, latest }: Pair): ReactElement {
  const gap = gapText(value, latest);
  return (
    <Column gap="xs">
      <Row wrap>
        <Text variant="label">{value.name}</Text>
        {gap && <Badge icon="alert-circle" tone="danger" text={gap} />}
      </Row>
      <Column>
        <Bar measure="importance" score={value.importance} />
        {latest ? (
          <Bar measure="alignment" score={latest.score} />
        ) : (
          <Text variant="caption" tone="secondary">
            {t('values.unrated')}
          </Text>
        )}
      </Column>
    </Column>
  );
}

/** Each value's importance, outlined, above its latest alignment, filled. */
export function PairedBars({ pairs }: { pairs: Pair[] }): ReactElement {
  const styles = useStyles();
  const readings = pairs.map(({ value, latest }) =>
    t('common.named', {
      label: value.name,
      value: spoken(...scoreTexts(value, latest), gapText(value, latest)),
    }),
  );
  return (
    <Column
      gap="md"
      accessible
      role="img"
      aria-label={spoken(t('values.overview.chart'), ...readings)}
    >
      <Row wrap gap="md">
        {MEASURES.map((measure) => (
          <Row key={measure}>
            <View style={[styles.bar, styles[measure], styles.swatch]} />
            <Text variant="caption" tone="secondary">
              {t(`values.${measure}`)}
            </Text>
          </Row>
        ))}
      </Row>
      {pairs.map((pair) => (
        <PairRow key={pair.value.id} {...pair} />
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    height: BAR_HEIGHT,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  importance: { backgroundColor: colors.tint },
  alignment: { backgroundColor: colors.accent },
  swatch: { width: 2 * BAR_HEIGHT },
  figure: { paddingLeft: space.sm },
}));
