import { useEffect, useState } from 'react';

import { now } from '@/application/time';
import type { IsoDateTime } from '@/domain/datetime';
import { changedFields } from '@/domain/edits';

import { everyMinute } from '../platform/everyMinute';

/** As a function, it gives the defaults that hold at a moment, such as today's date. */
export type Initial<Values> = Values | ((moment: IsoDateTime) => Values);

export interface Edits<Values> {
  values: Values;
  /** Only these are held, so untouched fields follow the stored record if a merge changes it. */
  edits: Partial<Values>;
  isDirty: boolean;
  /** Follows the clock while nothing is changed, and is then the time of the first change. */
  moment: IsoDateTime;
  change<Name extends keyof Values>(name: Name, value: Values[Name]): void;
}

interface Held<Values> {
  edits: Partial<Values>;
  firstChangeAt: IsoDateTime | undefined;
}

export function useEdits<Values extends object>(
  initial: Initial<Values>,
  draft: Partial<Values> = {},
): Edits<Values> {
  const initialAt = (moment: IsoDateTime): Values =>
    typeof initial === 'function' ? initial(moment) : initial;

  function hold(fields: Partial<Values>, moment: IsoDateTime): Held<Values> {
    const edits = changedFields(initialAt(moment), fields);
    return { edits, firstChangeAt: Object.keys(edits).length > 0 ? moment : undefined };
  }

  const [held, setHeld] = useState(() => hold(draft, now()));
  const [present, setPresent] = useState(now);
  const followsClock = typeof initial === 'function';
  useEffect(
    () => (followsClock ? everyMinute(() => setPresent(now())) : undefined),
    [followsClock],
  );

  const moment = held.firstChangeAt ?? present;
  const defaults = initialAt(moment);
  const edits = changedFields(defaults, held.edits);
  return {
    values: { ...defaults, ...edits },
    edits,
    isDirty: Object.keys(edits).length > 0,
    moment,
    change(name, value) {
      const changedAt = now();
      setPresent(changedAt);
      setHeld((earlier) =>
        hold({ ...earlier.edits, [name]: value }, earlier.firstChangeAt ?? changedAt),
      );
    },
  };
}
