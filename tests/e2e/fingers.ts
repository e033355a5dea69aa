// Except for `doubleTap`, these need time to be held, so that a gap is exact on any machine.
import { withTimeHeld } from './app';

const ROUNDS = 4;
const STORAGE_MS = 20;

export async function middleOf(control) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Where a round button would be, if one took the place of the control's right end. */
export async function farEndOf(control) {
  const { x, y } = await middleOf(control);
  return { x: x + (await control.boundingBox()).width / 2 - 26, y };
}

/** Storage answers in real time, and what it brings should be there for the next tap to hit. */
export async function letTimePass(page, ms) {
  for (let round = 0; round < ROUNDS; round++) {
    await page.waitForTimeout(STORAGE_MS);
    await page.clock.fastForward(ms / ROUNDS);
  }
}

/** Taps a place, and after `gap` ms whatever then lies a few points from it. */
export async function tapTwiceAt(page, { x, y }, gap) {
  await page.touchscreen.tap(x, y);
  await letTimePass(page, gap);
  await page.touchscreen.tap(x + 3, y - 4);
}

export async function tapTwice(page, control, { gap = 200, at } = {}) {
  await control.tap({ trial: true });
  await tapTwiceAt(page, at ?? (await middleOf(control)), gap);
}

export async function doubleTap(page, control, options) {
  await control.waitFor();
  await withTimeHeld(page, async () => {
    await tapTwice(page, control, options);
    await letTimePass(page, 420);
  });
}
