import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { radius, space } from '@/theme/metrics';
import { motion } from '@/theme/motion';
import { themedStyles } from '@/theme/theme';

import { FieldFrame } from './FieldFrame';
import type { Field } from './useForm';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props<Option> extends Field<NoInfer<Option>> {
  label: string;
  options: readonly Option[];
  labelOf(option: Option): string;
}

export function Segments<Option extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Option>): ReactElement {
  const styles = useStyles();
  const place = options.indexOf(value);
  const share = 100 / options.length;
  const left = useDerivedValue(() => withTiming(place * share, motion.normal));
  const slide = useAnimatedStyle(() => ({ left: `${left.get()}%` }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.thumb, { width: `${share}%` }, slide]} />
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={labelOf(option)}
          aria-checked={option === value}
          style={styles.segment}
          onPress={() => onChange(option)}
        >
          <Text
            variant="label"
            tone={option === value ? 'onAccent' : 'text'}
            maxScale={1.3}
            centered
          >
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function SegmentsField<Option extends string | number>(props: Props<Option>): ReactElement {
  return (
    <FieldFrame label={props.label} error={props.error} attention={props.attention}>
      <Segments {...props} />
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.tint },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
  segment: { flex: 1, paddingHorizontal: space.xs / 2 },
}));
