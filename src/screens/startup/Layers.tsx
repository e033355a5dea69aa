import type { ReactElement, ReactNode } from 'react';

import { OverlayHost } from '@/components/overlays/OverlayHost';
import { ToastHost } from '@/components/overlays/ToastHost';

/** A whole-window screen, with sheets and toasts above it. */
export function Layers({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <OverlayHost>{children}</OverlayHost>
      <ToastHost />
    </>
  );
}
