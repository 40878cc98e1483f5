/** Random use of the notebook, checked after each step against a model that keeps plain arrays. */

import fc from 'fast-check';

import { add, edit, reopen, setNow, tables } from '../support/notebook';
import { phone } from '../support/phone';

const dayAt = (number) => new Date(Date.UTC(2027, 2, 20 + number)).toISOString().slice(0, 10);

/** Works from the ratings since the last reset, as the rules are written, with no counters. */
function intervalOf(ratings) {
  const streak = ratings.length - 1 - ratings.findLastIndex((stars) => stars < 4);
  return [1, 1, 3, 7, 14][ratings.at(-1) - 1] * 2 ** Math.min(Math.max(streak - 1, 0), 4);
}

const STEPS = {
  async add(model, notebook, { subject }) {
    const id = await add(notebook, { subject, questionText: 'Q' });
    model.items.push({ id, subject, ratings: [], due: model.day, isActive: true });
  },
  async rate(model, notebook, { stars }, item) {
    if (!item.isActive) {
      return expect(notebook.rate(item.id, stars)).rejects.toThrow('item-inactive');
    }
    const undo = { rating: await notebook.rate(item.id, stars), item, was: { ...item } };
    item.ratings = [...item.ratings, stars];
    item.due = model.day + intervalOf(item.ratings);
    item.isActive = item.ratings.slice(-3).join('') !== '555';
    model.reviews.unshift({ id: item.id, stars, day: dayAt(model.day) });
    return undo;
  },
  async undo(model, notebook) {
    if (model.undo) {
      await notebook.undoRescheduling(model.undo.rating);
      await expect(notebook.undoRescheduling(model.undo.rating)).rejects.toThrow('undo-too-late');
      Object.assign(model.undo.item, model.undo.was);
      model.reviews.shift();
    }
  },
  async edit(_model, notebook, { subject }, item) {
    await edit(notebook, item.id, { subject });
    item.subject = subject;
  },
  async reset(model, notebook, _choice, item) {
    await notebook.resetSchedule(item.id);
    Object.assign(item, { ratings: [], due: model.day, isActive: true });
  },
  async complete(_model, notebook, _choice, item) {
    await notebook.markCompleted(item.id);
    item.isActive = false;
  },
  async delete(model, notebook, _choice, item) {
    await notebook.deleteItems([item.id]);
    model.items = model.items.filter((each) => each !== item);
    model.reviews = model.reviews.filter(({ id }) => id !== item.id);
  },
  async wait(model, _notebook, { days }) {
    model.day += days;
    setNow(`${dayAt(model.day)}T09:00`);
  },
};

const ids = (list) => list.map(({ id }) => id);

/** Pages of three, so that paging is tested too. */
async function whole(read, offset = 0) {
  const page = await read({ offset, limit: 3 });
  return page.length < 3 ? page : [...page, ...(await whole(read, offset + 3))];
}

/** Each subject's first, then each one's second. The subject that has waited longest leads. */
function inTurns(due) {
  const alike = (item) => due.filter(({ subject }) => subject === item.subject);
  return due.toSorted(
    (a, b) => alike(a).indexOf(a) - alike(b).indexOf(b) || alike(a)[0].due - alike(b)[0].due,
  );
}

async function expectToday(notebook, { items, reviews, day }) {
  const today = dayAt(day);
  const due = items
    .filter((item) => item.isActive && item.due <= day)
    .sort((a, b) => a.subject.localeCompare(b.subject) || a.due - b.due);
  expect(ids(await whole((page) => notebook.readToday(today, page)))).toEqual(ids(due));

  const done = items.filter(({ id }) =>
    reviews.some((each) => each.id === id && each.day === today),
  );
  const count = (list, name) => list.filter(({ subject }) => subject === name).length;
  const names = [...new Set([...due, ...done].map(({ subject }) => subject))].sort();
  expect(await notebook.readTodayCounts(today)).toMatchObject(
    names.map((name) => ({ name, due: count(due, name), done: count(done, name) })),
  );

  const isBehind = due.length > 10 && due.some((item) => item.due <= day - 3);
  expect(await notebook.readDueIds(today)).toEqual(ids(isBehind ? inTurns(due) : due));
  expect(await notebook.readCatchUpIds(today)).toEqual(
    ids(isBehind ? inTurns(due.filter((item) => item.due < day)).slice(0, 10) : []),
  );
  if (due.length > 0) {
    const first = due.at(-1);
    const itsSubject = due.filter((item) => item !== first && item.subject === first.subject);
    const others = due.filter((item) => item.subject !== first.subject);
    expect(await notebook.readDueIds(today, first.id)).toEqual(
      ids([first, ...itsSubject, ...(isBehind ? inTurns(others) : others)]),
    );
  }
}

async function expectUpcoming(notebook, { items, day }) {
  const active = items.filter((item) => item.isActive).sort((a, b) => a.due - b.due);
  const strip = Array.from({ length: 30 }, (_, ahead) => ({
    day: dayAt(day + ahead),
    items: active.filter((item) => Math.max(item.due, day) === day + ahead),
  }));
  expect(await notebook.readUpcomingCounts(dayAt(day))).toEqual(
    strip.map((each) => ({ day: each.day, count: each.items.length })),
  );
  for (const each of strip.filter((cell) => cell.items.length > 0)) {
    const listed = await whole((page) => notebook.readDueOn(each.day, dayAt(day), page));
    expect(ids(listed)).toEqual(ids(each.items));
  }
}

async function expectHistoryAndAll(notebook, { items, reviews }) {
  expect(await whole(notebook.readHistory)).toMatchObject(reviews);
  expect(await whole((page) => notebook.findItems({}, page))).toMatchObject(
    items.toReversed().map(({ id, subject, due, isActive }) => ({
      id,
      subject,
      dueDay: dayAt(due),
      state: isActive ? 'active' : 'completed',
    })),
  );
}

const steps = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), 'add', 'add', 'rate', 'rate', 'rate', 'rate'),
    which: fc.nat(50),
    subject: fc.constantFrom('Art', 'Maths', 'Physics'),
    stars: fc.constantFrom(1, 2, 3, 4, 4, 5, 5, 5, 5, 5),
    days: fc.constantFrom(1, 1, 3, 8, 40),
  }),
  { minLength: 50, maxLength: 80 },
);

test('Today, Upcoming, History and All always agree with the model', async () => {
  const play = async (choices) => {
    phone.wipe();
    setNow(`${dayAt(0)}T09:00`);
    const notebook = await reopen();
    const model = { day: 0, items: [], reviews: [], undo: null };

    for (const choice of choices) {
      const item = model.items[choice.which % model.items.length];
      model.undo = await STEPS[item ? choice.name : 'add'](model, notebook, choice, item);
      await expectToday(notebook, model);
      await expectUpcoming(notebook, model);
      await expectHistoryAndAll(notebook, model);
    }
    expect(tables().itemSearch).toHaveLength(model.items.length);
  };
  await fc.assert(fc.asyncProperty(steps, play), { seed: 3, numRuns: 15 });
});
