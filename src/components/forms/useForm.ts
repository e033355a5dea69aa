import { useRef, useState } from 'react';

import type { IsoDateTime } from '@/domain/datetime';
import type { Checked, Problem } from '@/domain/records/problems';
import { problemText } from '@/i18n/problems';

import { useEdits, type Edits, type Initial } from './useEdits';
import { useUnloadGuard } from './useUnloadGuard';

/** What an input needs to show and change one field. */
export interface Field<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
  /** Changes when a refused Save wants the user to look at this field. */
  attention?: number;
  onSubmit?: () => void;
}

export interface Form<Values> extends Pick<Edits<Values>, 'values' | 'edits' | 'isDirty'> {
  field<Name extends keyof Values & string>(name: Name): Field<Values[Name]>;
  submit(): Promise<void>;
  /** True from the moment a save succeeds, before the screen has drawn again. */
  wasSaved(): boolean;
}

interface Options<Values, Valid> {
  initial: Initial<Values>;
  /** Edits that were made before the form opened. */
  draft?: Partial<Values>;
  check(values: Values, moment: IsoDateTime): Checked<Valid>;
  /** Resolves to whether it was stored. If not, the form stays as it is. */
  save(valid: Valid, values: Values): Promise<boolean>;
  onSaved(valid: Valid): void;
}

/** Problems worth saying while the user types. The rest wait for Save. */
const SHOWN_AT_ONCE: readonly Problem['kind'][] = ['tooLong', 'tooBig', 'future'];

export function useForm<Values extends object, Valid>({
  initial,
  draft,
  check,
  save,
  onSaved,
}: Options<Values, Valid>): Form<Values> {
  const { values, edits, isDirty, moment, change } = useEdits(initial, draft);
  const [refusal, setRefusal] = useState<{ count: number; field?: string }>({ count: 0 });
  const phase = useRef<'editing' | 'saving' | 'saved'>('editing');
  const { problems } = check(values, moment);
  useUnloadGuard(isDirty);

  async function submit(): Promise<void> {
    if (phase.current !== 'editing') return;
    const checked = check(values, moment);
    if (checked.problems) {
      const field = Object.keys(values).find((name) => checked.problems[name]);
      setRefusal(({ count }) => ({ count: count + 1, field }));
      return;
    }
    phase.current = 'saving';
    const isStored = await save(checked.valid, values).finally(() => (phase.current = 'editing'));
    if (!isStored) return;
    phase.current = 'saved';
    onSaved(checked.valid);
  }

  return {
    values,
    edits,
    isDirty,
    submit,
    wasSaved: () => phase.current === 'saved',
    field(name) {
      const problem = problems?.[name];
      const isShown = problem && (refusal.count > 0 || SHOWN_AT_ONCE.includes(problem.kind));
      return {
        value: values[name],
        onChange: (value) => change(name, value),
        error: isShown ? problemText(problem) : undefined,
        attention: refusal.field === name ? refusal.count : undefined,
        onSubmit: submit,
      };
    },
  };
}
