import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { space } from '@/theme/metrics';

interface Props {
  caption: string;
  label?: string;
  onPress(): void;
  /** The card's title. */
  children: ReactNode;
}

/** A card's top line, with a quiet link at its end. */
export function CardLink({ caption, label = caption, onPress, children }: Props): ReactElement {
  return (
    <Row>
      <Column grow>{children}</Column>
      <Touchable label={label} style={styles.link} onPress={onPress}>
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
        <Icon name="chevron-forward" tone="secondary" size={16} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginVertical: -space.snug },
});
