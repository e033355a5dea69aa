import type { ReactElement } from 'react';

import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import type { SliderProps } from './Slider';

/** The library's web slider takes no keyboard focus and tells screen readers no value. */
export function Slider({ label, onChange, ...range }: SliderProps): ReactElement {
  const style = { height: TOUCH_TARGET, margin: 0, accentColor: usePalette().accent };
  return (
    <input
      type="range"
      aria-label={label}
      style={style}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      {...range}
    />
  );
}
