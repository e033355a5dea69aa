import { use } from 'react';

import type { Span } from '@/domain/review/spans';

import { showReview } from './actions';
import { SpanContext } from './selection';

/** The review's span is part of its path, so that a reload or a link opens the same one. */
export function useReviewSpan(): [span: Span, show: (span: Span) => void] {
  return [use(SpanContext), showReview];
}
