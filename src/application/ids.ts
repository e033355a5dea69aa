import { useState } from 'react';

import { services } from '@/services';

/** A new record gets its id when its form opens, so that saving twice cannot make two. */
export function useRecordId(existing: string | undefined): string {
  const [fresh] = useState(services.newId);
  return existing ?? fresh;
}
