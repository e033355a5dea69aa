/** The fields of `edited` that differ from `original`. */
export function changedFields<Values extends object>(
  original: Values,
  edited: Partial<Values>,
): Partial<Values> {
  const changed = Object.entries(edited).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
