import type { ReactElement, ReactNode } from 'react';

import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ICONS = {
  info: 'information-circle',
  done: 'checkmark-circle',
  error: 'alert-circle',
} as const;

interface Props {
  text: string;
  kind?: keyof typeof ICONS;
  testID?: string;
  children?: ReactNode;
}

export function Note({ text, kind = 'info', testID, children }: Props): ReactElement {
  const styles = useStyles();
  const isError = kind === 'error';
  return (
    <Column gap="sm" style={styles.note} testID={testID}>
      <Row
        role={kind === 'info' ? undefined : 'alert'}
        aria-live={kind === 'info' ? undefined : 'polite'}
      >
        <Icon name={ICONS[kind]} tone={isError ? 'danger' : 'accent'} />
        <Column grow>
          <Text variant="caption" tone={isError ? 'danger' : 'text'}>
            {text}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  note: { padding: space.snug, borderRadius: radius.control, backgroundColor: colors.tint },
}));
