import { offsetToShow, offsetToShowMore, reachOf } from '../../src/components/layout/scrolling';

const span = (top, bottom) => ({ top, bottom });

test.each([
  ['what is in sight stays put', [span(100, 200)], 0],
  ['spans that fit together are all shown', [span(300, 350), span(600, 700)], 216],
  ['of spans that do not, the first is', [span(700, 750), span(1500, 1600)], 266],
  ['a span taller than the page shows its top', [span(600, 1600)], 584],
])('%s', (_name, spans, offset) => {
  expect(offsetToShow(spans, span(0, 500))).toBe(offset);
});

test('more is offered, less than a page at a time, until the end is in sight', () => {
  const spans = [span(0, 50), span(900, 1000)];
  const offsets = [0, 400, 516].map((top) => offsetToShowMore(spans, span(top, top + 500)));
  expect(offsets).toEqual([400, 516, null]);
});

test('a page makes ready only what shows, until it is scrolled', () => {
  expect(reachOf({ top: 0, bottom: 500 })).toEqual({ top: 0, bottom: 500 });
  expect(reachOf({ top: 600, bottom: 1100 })).toEqual({ top: 100, bottom: 1600 });
});
