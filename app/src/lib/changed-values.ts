/** Only what the diver touched is sent, so that a form opened on old data undoes no other change. */
export function changedValues<Values extends object>(
  values: Values,
  initial: object = {},
): Partial<Values> {
  const before = new Map(Object.entries(initial));
  const changed = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before.get(name)),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
