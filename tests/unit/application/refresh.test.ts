import { QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';

import { queryClient, refresh } from '@/application/queryClient';

test('a read that is paused during a change does not resume with its old answer', async () => {
  let stored = 'before';
  const options = { queryKey: ['dreams', 'any'], queryFn: async () => stored };
  const observer = new QueryObserver(queryClient, options);
  observer.subscribe(() => undefined);
  await observer.refetch();
  observer.setOptions({ ...options, enabled: false });

  stored = 'after';
  await refresh('dreams');
  observer.setOptions(options);
  expect(observer.getCurrentResult().data).toBeUndefined();
  await expect.poll(() => observer.getCurrentResult().data).toBe('after');
});
