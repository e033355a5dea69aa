import { beforeEach, expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';

import { deviceFiles } from '@/services/files/deviceFiles';
import { SharingError } from '@/services/files/types';

import { stub } from './nativeModules';

const anchor = { x: 40, y: 300 };
const exported = () => new File(Paths.cache, 'exports', 'backup.json');

beforeEach(() => deviceFiles.clearCache());

test('an export is written to the cache, over any earlier one, and handed to the share sheet', async () => {
  const share = stub('ExpoSharing', 'shareAsync');
  for (const text of ['{"long":"earlier export"}', '{"月":1}'])
    await deviceFiles.share('backup.json', text, anchor);
  expect(await exported().text()).toBe('{"月":1}');
  expect(share).toHaveBeenLastCalledWith(exported().uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
    anchor,
  });
});

test('a share sheet that fails is an error, and the file stays', async () => {
  stub('ExpoSharing', 'shareAsync').mockRejectedValue(new Error('no activity found'));
  await expect(deviceFiles.share('backup.json', '{}', anchor)).rejects.toThrow(SharingError);
  expect(exported().exists).toBe(true);
});

test('a picked file of any type is read as bytes, and clearing the cache removes every copy', async () => {
  const copy = new File(Paths.cache, 'DocumentPicker', 'picked.bin');
  copy.create({ intermediates: true });
  copy.write('{}');
  const pick = stub('ExpoDocumentPicker', 'getDocumentAsync', {
    canceled: false,
    assets: [{ uri: copy.uri }],
  });
  const picked = await deviceFiles.pick();
  expect(pick.mock.calls).toMatchObject([
    [{ type: ['*/*'], copyToCacheDirectory: true, multiple: false }],
  ]);
  expect([picked.size, ...(await picked.bytes())]).toEqual([2, 123, 125]);

  stub('ExpoSharing', 'shareAsync');
  await deviceFiles.share('backup.json', '{}', anchor);
  await deviceFiles.clearCache();
  expect([copy.exists, exported().exists]).toEqual([false, false]);
});

test('cancelling the picker gives nothing', async () => {
  stub('ExpoDocumentPicker', 'getDocumentAsync', { canceled: true, assets: null });
  expect(await deviceFiles.pick()).toBeUndefined();
});
