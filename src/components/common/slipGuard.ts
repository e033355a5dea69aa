import { create } from 'zustand';

/** A tap this soon after another, and this near it, is the same finger landing twice. */
export const SLIP = { ms: 400, points: 24 } as const;

export interface Tap {
  /** In the window. */
  x: number;
  y: number;
  /** The event's own time, which a busy app does not stretch. */
  at: number;
  control: string;
  /** Whether the control is made for repeating. */
  repeats: boolean;
}

/** The tap is absent after a press by keyboard or screen reader. */
export const useLastTap = create<{ tap?: Tap }>(() => ({}));

/** A repeating control forgives only its own taps: one that has just come under the finger does not. */
function isSlip(earlier: Tap, tap: Tap): boolean {
  if (tap.repeats && tap.control === earlier.control) return false;
  const distance = Math.hypot(tap.x - earlier.x, tap.y - earlier.y);
  return tap.at - earlier.at < SLIP.ms && distance < SLIP.points;
}

/** Notes a press, and says whether it counts. A slip is noted too, so a third tap is also dropped. */
export function admitPress(tap: Tap | undefined): boolean {
  const earlier = useLastTap.getState().tap;
  useLastTap.setState({ tap });
  return !(earlier && tap && isSlip(earlier, tap));
}
