/** Hears how much of a long job is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Turns "this many more records are done" into progress through `total` records. */
export function progressThrough(total: number, onProgress?: OnProgress): (more: number) => void {
  let done = 0;
  return (more) => {
    done += more;
    onProgress?.(done >= total ? 1 : done / total);
  };
}

/** Reports one step of a longer job as the stretch between `from` and `to`. */
export function stretch(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (share) => onProgress?.(from + share * (to - from));
}

export const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Does `work` while the database runs a query on its own thread. The pause lets the query get going. */
export async function alongside<Result>(
  query: Promise<Result>,
  work: () => unknown,
): Promise<Result> {
  const [result] = await Promise.all([query, Promise.race([query, letScreenDraw()]).then(work)]);
  return result;
}
