import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import type { Field } from './useForm';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Stack';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Common<Value> extends Pick<Field<unknown>, 'error' | 'attention'> {
  label: string;
  options: readonly Option<Value>[];
}

interface Props<Value> extends Common<Value> {
  role: 'radio' | 'checkbox';
  chosen: readonly Value[];
  onPick(value: Value): void;
}

function Choices<Value extends string | undefined>({
  label,
  options,
  error,
  attention,
  role,
  chosen,
  onPick,
}: Props<Value>): ReactElement {
  return (
    <FieldFrame label={label} error={error} attention={attention}>
      <Row wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {options.map((option) => {
          const isChosen = chosen.includes(option.value);
          return (
            <Chip
              key={option.value ?? ''}
              role={role}
              label={option.label}
              text={option.label}
              icon={option.icon}
              aria-checked={isChosen}
              isFilled={isChosen}
              onPress={() => onPick(option.value)}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}

export function OneOf<Value extends string | undefined>({
  label,
  options,
  error,
  attention,
  value,
  onChange,
}: Common<Value> & Field<NoInfer<Value>>): ReactElement {
  return (
    <Choices
      role="radio"
      label={label}
      options={options}
      error={error}
      attention={attention}
      chosen={[value]}
      onPick={onChange}
    />
  );
}

export function AnyOf<Value extends string>(props: Omit<Props<Value>, 'role'>): ReactElement {
  return <Choices role="checkbox" {...props} />;
}
