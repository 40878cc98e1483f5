/** @param {import('../openNotebook').Parts} _parts */
export const createPrinting = (_parts) => ({});
