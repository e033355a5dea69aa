import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { space } from '@/theme/metrics';

import { Column } from '../common/Stack';
import { Text } from '../common/Text';

interface Props {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and room below it for an error, so that one appearing moves nothing. */
export function FieldFrame({ label, error, children }: Props): ReactElement {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <Column gap="xs" style={styles.frame}>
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
    </Column>
  );
}

// The room for the message stands in for most of the gap between fields.
const styles = StyleSheet.create({
  frame: { marginBottom: -space.sm },
  message: { minHeight: 18 },
});
