import { useEffect, type ReactElement, type ReactNode } from 'react';

import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { announce } from '../platform/announce';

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
  const isResult = kind !== 'info';
  useEffect(() => {
    if (isResult) announce(text);
  }, [isResult, text]);
  return (
    <Column gap="sm" style={styles.note} testID={testID}>
      <Row role={isResult ? 'alert' : undefined}>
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
