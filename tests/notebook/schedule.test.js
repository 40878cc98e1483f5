import fc from 'fast-check';

import { afterRating, freshSchedule, leftCompleted } from '../../src/notebook/schedule/schedule';

/** Rates on each due date in turn. */
function replay(ratings) {
  let schedule = freshSchedule('2027-01-05');
  return ratings.map((stars) => (schedule = afterRating(schedule, stars, schedule.dueDay)));
}

test.each([
  { ratings: [1, 2, 3, 3], intervals: [1, 1, 3, 3] },
  { ratings: [4, 4, 4], intervals: [7, 14, 28] },
  { ratings: [4, 4, 4, 4, 4, 4, 4], intervals: [7, 14, 28, 56, 112, 112, 112] },
  { ratings: [5, 4, 5, 4, 5, 5], intervals: [14, 14, 56, 56, 224, 224] },
  { ratings: [4, 4, 3, 4], intervals: [7, 14, 3, 7] },
])('ratings $ratings give intervals $intervals', ({ ratings, intervals }) => {
  expect(replay(ratings).map((schedule) => schedule.intervalDays)).toEqual(intervals);
});

test.each([
  { ratings: [5, 5, 5], state: 'completed' },
  { ratings: [1, 4, 5, 5, 5], state: 'completed' },
  { ratings: [4, 5, 5], state: 'active' },
  { ratings: [5, 5, 4, 5, 5], state: 'active' },
])('ratings $ratings leave an item $state', ({ ratings, state }) => {
  expect(replay(ratings).at(-1).state).toBe(state);
});

test('the interval counts from the day of the review, early or late', () => {
  const schedule = { ...freshSchedule('2027-03-01'), streakHigh: 1 };
  expect(afterRating(schedule, 4, '2027-02-20').dueDay).toBe('2027-03-06');
  expect(afterRating(schedule, 3, '2028-02-27').dueDay).toBe('2028-03-01');
});

test.each([
  { stars: 5, state: 'completed', intervalDays: 0 },
  { stars: 4, state: 'completed', intervalDays: 0 },
  { stars: 3, state: 'active', intervalDays: 3 },
  { stars: 1, state: 'active', intervalDays: 1 },
])('$stars stars on a paper leave a completed item $state', ({ stars, ...after }) => {
  const markedCompleted = { ...freshSchedule('2027-01-05'), state: 'completed' };
  for (const schedule of [markedCompleted, replay([5, 5, 5]).at(-1)]) {
    expect(afterRating(schedule, stars, '2027-06-01')).toMatchObject(after);
  }
});

test('the history alone tells which ratings left an item completed', () => {
  const steps = fc.array(fc.constantFrom(2, 4, 5, 5, 5, 5, 'reset', 'complete'), { maxLength: 20 });
  const agrees = (all) => {
    let schedule = freshSchedule('2027-01-05');
    const reviews = [];
    for (const step of all) {
      if (step === 'reset') {
        schedule = freshSchedule('2027-01-05');
      } else if (step === 'complete') {
        schedule = { ...schedule, state: 'completed' };
      } else {
        schedule = afterRating(schedule, step, '2027-01-05');
        reviews.push({ stars: step, intervalAfter: schedule.intervalDays, state: schedule.state });
      }
    }
    expect(reviews.map((_, index) => leftCompleted(reviews, index))).toEqual(
      reviews.map(({ state }) => state === 'completed'),
    );
  };
  fc.assert(fc.property(steps, agrees), { seed: 12, numRuns: 500 });
});
