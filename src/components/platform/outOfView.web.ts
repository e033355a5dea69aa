import type { CSSProperties } from 'react';

/** A browser otherwise goes through every element, in view or not, for each tap and each frame. */
export const idleOutOfView = (height: number): CSSProperties => ({
  contentVisibility: 'auto',
  containIntrinsicHeight: `auto ${height}px`,
});
