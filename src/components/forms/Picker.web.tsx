import { useEffect, useRef, type ReactElement } from 'react';

import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import type { PickerProps } from './pickerValue';
import { textStyle } from '../common/Text';

export function Picker({
  label,
  mode,
  value,
  onChange,
  onSubmit,
  error,
  attention,
}: PickerProps): ReactElement {
  const colors = usePalette();
  const { fontFamily, fontSize } = textStyle('body');
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    if (attention) input.current?.focus();
  }, [attention]);
  return (
    <input
      ref={input}
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={(event) => event.key === 'Enter' && onSubmit?.()}
      style={{
        fontFamily,
        fontSize,
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 48,
        padding: `0 ${space.snug}px`,
        borderRadius: radius.control,
        border: `1px solid ${error ? colors.danger : colors.outline}`,
        backgroundColor: colors.card,
        color: colors.text,
      }}
    />
  );
}
