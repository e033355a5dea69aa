import { withTimeHeld } from './app';

const STEPS_BETWEEN_TAPS = 4;
const STORAGE_MS = 25;

export async function middleOf(control) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Taps a control, and after `gap` ms whatever then lies a few points from that place.
 * Time must be held, so that the gap is exact on any machine.
 */
export async function tapTwice(page, control, { gap = 200, position } = {}) {
  await control.tap({ trial: true, position });
  const box = await control.boundingBox();
  const x = box.x + (position?.x ?? box.width / 2);
  const y = box.y + (position?.y ?? box.height / 2);
  await page.touchscreen.tap(x, y);
  for (let step = 0; step < STEPS_BETWEEN_TAPS; step++) {
    // Storage answers in real time, and what it brings should be there for the second tap to hit.
    await page.waitForTimeout(STORAGE_MS);
    await page.clock.runFor(gap / STEPS_BETWEEN_TAPS);
  }
  await page.touchscreen.tap(x + 3, y - 4);
}

export async function doubleTap(page, control, options) {
  await control.waitFor();
  await withTimeHeld(page, () => tapTwice(page, control, options));
}
