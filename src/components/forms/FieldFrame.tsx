import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';

import { reveal } from './reveal';
import { ScrollerContext } from './scroller';
import type { Field } from './useForm';
import { Text } from '../common/Text';

interface Props extends Pick<Field<unknown>, 'error' | 'attention'> {
  label: string;
  children: ReactNode;
}

/** A label above a control, and room below it for an error, so that one appearing moves nothing. */
export function FieldFrame({ label, error, attention, children }: Props): ReactElement {
  const frame = useRef<View>(null);
  const scroller = use(ScrollerContext);
  useEffect(() => {
    if (attention && frame.current) reveal(frame.current, scroller?.current);
  }, [attention, scroller]);
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View ref={frame} style={styles.frame}>
      <Text variant="caption" tone="secondary" aria-hidden>
        {label}
      </Text>
      {children}
      <Text
        variant="caption"
        tone="danger"
        role={error ? 'alert' : undefined}
        style={styles.message}
      >
        {error}
      </Text>
    </View>
  );
}

// The room for the message stands in for most of the gap between fields.
const styles = StyleSheet.create({
  frame: { gap: space.xs, marginBottom: -space.sm },
  message: { minHeight: 18 },
});
