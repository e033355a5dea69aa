import type { ReactElement } from 'react';

import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  text: string;
  icon?: IconName;
  tone?: 'accent' | 'danger';
}

export function Badge({ text, icon, tone = 'accent' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.badge}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  text: { flexShrink: 1 },
}));
