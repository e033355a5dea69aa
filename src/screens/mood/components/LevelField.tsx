import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { FieldFrame } from '@/components/forms/FieldFrame';
import type { Field } from '@/components/forms/useForm';
import { ONE_TO_FIVE } from '@/domain/records/vocabulary';
import { t } from '@/i18n';
import { inLine } from '@/i18n/phrases';
import { MOOD_GRADIENT } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { levelFace, levelName, levelSpoken } from '../levels';

export function LevelField({
  value,
  onChange,
  error,
  attention,
}: Field<number | undefined>): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame
      label={inLine(t('mood.level'), value !== undefined && levelName(value))}
      error={error}
      attention={attention}
    >
      <LinearGradient
        colors={MOOD_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        role="radiogroup"
        aria-label={t('mood.level')}
        style={styles.scale}
      >
        {ONE_TO_FIVE.map((level) => (
          <Touchable
            key={level}
            role="radio"
            label={levelSpoken(level)}
            aria-checked={level === value}
            style={[styles.level, level === value && styles.chosen]}
            onPress={() => onChange(level)}
          >
            <Text variant="display" maxScale={1}>
              {levelFace(level)}
            </Text>
          </Touchable>
        ))}
      </LinearGradient>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  scale: { flexDirection: 'row', padding: space.xs, borderRadius: radius.card },
  level: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.card, borderColor: colors.accent },
}));
