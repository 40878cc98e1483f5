/** What each nib offers. Widths are in points on the screen, so a stroke drawn zoomed in is finer. */
export const NIBS = /** @type {const} */ ({
  pen: {
    icon: 'pen',
    colours: [
      { name: 'red', value: '#D8261C' },
      { name: 'blue', value: '#1F4FD0' },
      { name: 'black', value: '#16181D' },
      { name: 'white', value: '#FFFFFF' },
    ],
    widths: [1.5, 3, 9],
  },
  highlighter: {
    icon: 'marker',
    colours: [
      { name: 'yellow', value: '#FFD600' },
      { name: 'green', value: '#2FD35B' },
      { name: 'pink', value: '#FF5FA8' },
      { name: 'blue', value: '#35AEFF' },
    ],
    widths: [8, 14, 24],
  },
});

/** @type {import('../tool').Pen} */
export const FIRST_PEN = { nib: 'pen', colour: 0, width: 1, isHidden: false };
