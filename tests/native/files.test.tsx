import { beforeEach, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceFiles } from '@/services/files/deviceFiles';
import { SharingError } from '@/services/files/types';

import { stub } from './nativeModules';

const anchor = { x: 40, y: 300 };
const exported = () => new File(Paths.cache, 'exports', 'backup.json');
const outgoing = (...pieces) => ({
  name: 'backup.json',
  mimeType: 'application/json',
  async write(put) {
    for (const piece of pieces) {
      if (piece instanceof Error) throw piece;
      put(piece);
    }
  },
});

function aFile(folder, name, text) {
  const file = new File(folder, name);
  file.create({ intermediates: true });
  file.write(text);
  return file.uri;
}

beforeEach(() => deviceFiles.clearCache());

test('an export is written to the cache, over any earlier one, and handed to the share sheet', async () => {
  const share = stub('ExpoSharing', 'shareAsync');
  await deviceFiles.send(outgoing('{"long":"earlier export"}'), anchor);
  await deviceFiles.send(outgoing('{"月"', ':1}'), anchor);
  expect(await exported().text()).toBe('{"月":1}');
  expect(share).toHaveBeenLastCalledWith(exported().uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
    anchor,
  });
});

test('a share sheet that fails is an error, and the file stays', async () => {
  stub('ExpoSharing', 'shareAsync').mockRejectedValue(new Error('no activity found'));
  await expect(deviceFiles.send(outgoing('{}'), anchor)).rejects.toThrow(SharingError);
  expect(exported().exists).toBe(true);
});

test('a folder gets the whole file or none, and cancelling its picker is no error', async () => {
  const folder = new Directory(Paths.document, 'chosen');
  folder.create();
  const pick = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  await expect(deviceFiles.send(outgoing('{', new Error('ENOSPC')), 'folder')).rejects.toThrow(
    'ENOSPC',
  );
  expect(folder.list()).toEqual([]);

  expect(await deviceFiles.send(outgoing('{', '}'), 'folder')).toBe(true);
  expect(await new File(folder, 'backup.json').text()).toBe('{}');

  pick.mockRejectedValue(Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' }));
  expect(await deviceFiles.send(outgoing('{}'), 'folder')).toBe(false);
  expect(deviceFiles.offersFolder).toBe(Platform.OS === 'android');
});

test('a picked file of any type is read in parts, and clearing the cache leaves no copy', async () => {
  const isIos = Platform.OS === 'ios';
  const folder = isIos
    ? 'file:///tmp/app.dreamjournal.tracker-Inbox'
    : new Directory(Paths.cache, 'DocumentPicker');
  const pick = stub('ExpoDocumentPicker', 'getDocumentAsync').mockImplementation(async () => ({
    canceled: false,
    assets: [{ uri: aFile(folder, 'picked.bin', 'abcde'), name: 'mine.json' }],
  }));
  aFile(folder, 'earlier.json', '{}');
  const picked = await deviceFiles.pickFile();
  expect(pick.mock.calls).toMatchObject([[{ type: ['*/*'], copyToCacheDirectory: !isIos }]]);
  expect(picked).toMatchObject({ name: 'mine.json', size: 5 });
  expect([...(await picked.read(3, 10)), ...(await picked.read(0, 1))]).toEqual([100, 101, 97]);

  stub('ExpoSharing', 'shareAsync');
  await deviceFiles.send(outgoing('{}'), anchor);
  await deviceFiles.clearCache();
  expect(Paths.cache.list()).toEqual([]);
  expect(['picked.bin', 'earlier.json'].filter((name) => new File(folder, name).exists)).toEqual(
    [],
  );
});

test('cancelling the picker gives nothing', async () => {
  stub('ExpoDocumentPicker', 'getDocumentAsync', { canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeUndefined();
});
