import { use, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { reveal } from '@/components/forms/reveal';
import { ScrollerContext } from '@/components/forms/scroller';

import type { Outcome } from '../dataFlows';

export type Flow = 'export' | 'csv' | 'import' | 'erase';

/** Scrolls itself into view, since it may appear below the edge of a small window. */
export function OutcomeNote({ flow, outcome }: { flow: Flow; outcome: Outcome }): ReactElement {
  const { kind, text, action } = outcome;
  const frame = useRef<View>(null);
  const scroller = use(ScrollerContext);
  return (
    <View ref={frame} onLayout={() => frame.current && reveal(frame.current, scroller?.current)}>
      <Note testID={`${flow}-${kind}`} kind={kind} text={text}>
        {action && <Button kind="secondary" label={action.label} onPress={() => action.run()} />}
      </Note>
    </View>
  );
}
