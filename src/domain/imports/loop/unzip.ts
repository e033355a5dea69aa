import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import {
  MAX_MEGABYTES,
  MAX_ZIP_FILES,
  MEGABYTE,
  orRefuse,
  refuse,
  type TrackerFault,
} from '../faults';

// Deflate grows at most a thousandfold, so one push cannot run far past a stated size.
const BYTES_PER_PUSH = 16_384;

const broken = (): TrackerFault => ({ kind: 'brokenZip' });

/** Each entry's name and unpacked size, from the ZIP's index alone. Refuses a ZIP past the limits. */
export function listZip(zip: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let [files, bytes] = [0, 0];
  const filter = ({ name, originalSize }: { name: string; originalSize: number }): boolean => {
    bytes += originalSize;
    if (++files > MAX_ZIP_FILES) refuse({ kind: 'tooManyFiles', limit: MAX_ZIP_FILES });
    if (bytes > MAX_MEGABYTES.zip * MEGABYTE)
      refuse({ kind: 'unpacksTooLarge', limit: MAX_MEGABYTES.zip });
    sizes.set(name, originalSize);
    return false;
  };
  orRefuse(() => unzipSync(zip, { filter }), broken);
  return sizes;
}

/** Unpacks the entries of `sizes` into memory. One that is not of its stated size is damage. */
export function unpack(
  zip: Uint8Array,
  sizes: ReadonlyMap<string, number>,
): Map<string, Uint8Array> {
  const contents = new Map<string, Uint8Array>();
  const started = new Set<string>();
  const stream = new Unzip((entry) => {
    const size = sizes.get(entry.name);
    if (size === undefined || started.has(entry.name)) return;
    started.add(entry.name);
    const content = new Uint8Array(size);
    let filled = 0;
    entry.ondata = (error, piece, isLast) => {
      if (error) throw error;
      // Throws where the piece would pass the stated size.
      content.set(piece, filled);
      filled += piece.length;
      if (isLast && filled === size) contents.set(entry.name, content);
    };
    entry.start();
  });
  stream.register(UnzipInflate);
  orRefuse(() => {
    for (let start = 0; start < zip.length; start += BYTES_PER_PUSH) {
      const end = start + BYTES_PER_PUSH;
      stream.push(zip.subarray(start, end), end >= zip.length);
    }
  }, broken);
  return contents.size === sizes.size ? contents : refuse(broken());
}
