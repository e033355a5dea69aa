import type { ReactElement } from 'react';

import { FieldFrame } from './FieldFrame';
import { Picker } from './Picker';
import type { PickerProps } from './pickerValue';

export function PickerField(props: PickerProps): ReactElement {
  return (
    <FieldFrame label={props.label} error={props.error} attention={props.attention}>
      <Picker {...props} />
    </FieldFrame>
  );
}
