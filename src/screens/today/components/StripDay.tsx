import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressRing } from '@/components/common/ProgressRing';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { partsOfDay, toIsoDate, weekdayOf, type Day } from '@/domain/calendar';
import type { DayTally } from '@/domain/today/tally';
import { t } from '@/i18n';
import { fullDay, weekdayName } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';
import { GRADIENT_ACCENT, GRADIENT_TRACK, PALETTES } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';

import { tallyText } from '../wording';

// The gradient is the same in both themes, and so is what lies on it.
const { light } = PALETTES;
const PLAIN = { ink: light.onGradient, ring: GRADIENT_ACCENT, track: GRADIENT_TRACK };
const SHOWN = { ink: light.text, ring: light.accent, track: light.line };
const MAX_SCALE = 1.15;

interface Props extends DayTally {
  today: Day;
  isShown: boolean;
  onShow(day: Day): void;
}

export const StripDay = memo(function StripDay({
  today,
  isShown,
  onShow,
  ...tally
}: Props): ReactElement {
  const { day, done, of } = tally;
  const { ink, ring, track } = isShown ? SHOWN : PLAIN;
  return (
    <Touchable
      testID={`day-${toIsoDate(day)}`}
      label={spoken(
        fullDay(day, today, 'short'),
        day === today && t('dates.today'),
        tallyText(tally),
      )}
      isCurrent={isShown}
      style={[styles.day, isShown && styles.shown]}
      onPress={() => onShow(day)}
    >
      <Text variant="caption" maxScale={MAX_SCALE} style={{ color: ink }}>
        {weekdayName(weekdayOf(day), 'short')}
      </Text>
      {/* A day with nothing due has no ring, so that it does not look missed. */}
      <ProgressRing
        share={of && done / of}
        size={36}
        color={ring}
        trackColor={of > 0 ? track : 'transparent'}
      >
        <Text variant="label" maxScale={MAX_SCALE} style={{ color: ink }}>
          {partsOfDay(day).dayOfMonth}
        </Text>
      </ProgressRing>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  shown: { backgroundColor: light.card },
});
