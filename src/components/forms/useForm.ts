import { useRef, useState } from 'react';

import type { Checked, Problem } from '@/domain/records/problems';
import { problemText } from '@/i18n/problems';

/** What an input needs to show and change one field. */
export interface Field<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
  /** Changes when a refused Save wants the user to look at this field. */
  attention?: number;
  onSubmit?: () => void;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  field<Name extends keyof Values & string>(name: Name): Field<Values[Name]>;
  submit(): Promise<void>;
  /** True from the moment a save succeeds, before the screen has drawn again. */
  wasSaved(): boolean;
}

interface Options<Values, Valid> {
  initial: Values;
  draft?: Partial<Values>;
  check(values: Values): Checked<Valid>;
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
  // Only edits are held, so untouched fields follow the stored record if a merge changes it.
  const [edits, setEdits] = useState<Partial<Values>>(draft ?? {});
  const [refusal, setRefusal] = useState<{ count: number; field?: string }>({ count: 0 });
  const phase = useRef<'editing' | 'saving' | 'saved'>('editing');

  const values = { ...initial, ...edits };
  const { problems } = check(values);

  async function submit(): Promise<void> {
    if (phase.current !== 'editing') return;
    const checked = check(values);
    if (checked.problems) {
      const [field] = Object.keys(checked.problems);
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
    isDirty: JSON.stringify(values) !== JSON.stringify(initial),
    submit,
    wasSaved: () => phase.current === 'saved',
    field(name) {
      const problem = problems?.[name];
      const isShown = problem && (refusal.count > 0 || SHOWN_AT_ONCE.includes(problem.kind));
      return {
        value: values[name],
        onChange: (value) => setEdits((earlier) => ({ ...earlier, [name]: value })),
        error: isShown ? problemText(problem) : undefined,
        attention: refusal.field === name ? refusal.count : undefined,
        onSubmit: submit,
      };
    },
  };
}
