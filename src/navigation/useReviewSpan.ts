import { use } from 'react';

import { showInTab } from './actions';
import type { ReviewSpan } from './routes';
import { SpanContext } from './selection';

function showSpan(span: ReviewSpan): void {
  showInTab('habits', { name: 'Overview', params: { span } });
}

/** The review's span is part of its path, so that a reload or a link opens the same one. */
export function useReviewSpan(): [span: ReviewSpan, show: (span: ReviewSpan) => void] {
  return [use(SpanContext), showSpan];
}
