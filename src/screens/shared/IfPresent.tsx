import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

interface Props<Item> {
  /** `undefined` while it loads, `null` when there is no such record. */
  record: Item | null | undefined;
  children(record: Item): ReactNode;
}

/** A route to a record that is gone, by deletion or a stale link, closes itself. */
export function IfPresent<Item>({ record, children }: Props<Item>): ReactNode {
  const navigation = useNavigation();
  const mustLeave = useIsFocused() && record === null;
  useEffect(() => {
    if (!mustLeave) return;
    // On a cold start the navigator is not listening until this render has settled.
    const timer = setTimeout(() => navigation.goBack());
    return () => clearTimeout(timer);
  }, [mustLeave, navigation]);
  return record ? children(record) : null;
}
