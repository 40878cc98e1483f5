/**
 * By code unit, so the order is the same in every language and on every device.
 * @type {(a: string, b: string) => number}
 */
export const compareText = (a, b) => Number(a > b) - Number(a < b);

/**
 * JSON that is the same for equal values, in whatever order their properties were set.
 * @param {unknown} value
 */
export const sortedJson = (value) =>
  JSON.stringify(value, (_key, part) =>
    part && typeof part === 'object' && !Array.isArray(part)
      ? Object.fromEntries(Object.entries(part).sort(([a], [b]) => compareText(a, b)))
      : part,
  );
