import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCardStyles } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

/** A titled card with a line between its children. */
export function RowGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.group}>
      <SectionLabel>{title}</SectionLabel>
      <View style={useCardStyles().surface}>
        {Children.map(children, (child, place) => (
          <Column gap="sm" style={[styles.row, place > 0 && styles.divided]}>
            {child}
          </Column>
        ))}
      </View>
    </Column>
  );
}

interface ActionProps extends Pick<TouchableProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  status?: string;
  note?: string;
  isDestructive?: boolean;
}

export function ActionRow({
  icon,
  status,
  note,
  isDestructive,
  ...touchable
}: ActionProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Touchable {...touchable}>
        <Row gap="snug">
          <Icon name={icon} tone={isDestructive ? 'danger' : 'accent'} />
          <Column grow>
            <Text tone={isDestructive ? 'danger' : 'text'}>{touchable.label}</Text>
          </Column>
          <Icon name="chevron-forward" size={18} tone="secondary" />
        </Row>
      </Touchable>
      {status && (
        <Text variant="caption" style={styles.note}>
          {status}
        </Text>
      )}
      {note && (
        <Text variant="caption" tone="secondary" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { marginBottom: space.sm },
  row: { paddingHorizontal: space.md, paddingVertical: space.snug },
  note: { marginLeft: 32, marginBottom: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
}));
