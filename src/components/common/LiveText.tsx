import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Text } from './Text';
import { announce } from '../platform/announce';

/** Text that a screen reader says whenever it changes. iOS has no live regions, so it is told. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const text = props.children;
  const lastShown = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== lastShown.current) announce(text);
    lastShown.current = text;
  }, [text]);
  // eslint-disable-next-line no-restricted-syntax -- iOS is told above
  return <Text aria-live="polite" {...props} />;
}
