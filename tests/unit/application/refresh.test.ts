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

test('a change waits for the records on screen, and not for a list', async () => {
  let stored = 'before';
  let listMayAnswer = Promise.resolve();
  async function watch(name, queryFn, isList) {
    const observer = new QueryObserver(queryClient, {
      queryKey: ['mood', name],
      queryFn,
      meta: { isList },
    });
    observer.subscribe(() => undefined);
    await observer.refetch();
    return () => observer.getCurrentResult().data;
  }
  const list = await watch('list', () => listMayAnswer.then(() => stored), true);
  const record = await watch('one', async () => stored, false);

  let letListAnswer;
  listMayAnswer = new Promise((resolve) => (letListAnswer = resolve));
  stored = 'after';
  await refresh('mood');
  expect([record(), list()]).toEqual(['after', 'before']);
  letListAnswer();
  await expect.poll(list).toBe('after');
});
