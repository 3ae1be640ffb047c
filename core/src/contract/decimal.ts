/** Reads a number as people type it ("1,4", " 30 ", "−5"). Anything else is NaN. */
export function parseDecimal(typed: string): number {
  const plain = typed.trim().replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}
