/** Random use of the notebook. After each step every figure of Stats is worked out again by hand. */

import fc from 'fast-check';

import { importZip, share } from '../support/archives';
import { add, edit, EVERYTHING, now, reopen, setNow } from '../support/notebook';
import { phone } from '../support/phone';

const HOUR = 3_600_000;
const ZONES = ['Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'];

const dayAt = (time, timeZone) => new Date(time).toLocaleDateString('en-CA', { timeZone });
const todayOf = (model) => dayAt(now(), model.zone);
const daysBefore = (day, count) =>
  new Date(Date.parse(day) - count * 24 * HOUR).toISOString().slice(0, 10);

const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
const starsOf = (reviews) => reviews.map(({ stars }) => stars);
const missesIn = (reviews) => reviews.filter(({ stars }) => stars <= 2).length;
const averageOf = (reviews) => sum(starsOf(reviews)) / reviews.length;
const unique = (values) => [...new Set(values)].sort();
const ids = (list) => list.map(({ id }) => id);

async function merge(notebook, kind, fromName, intoName, isAmong = () => true) {
  const names = (await notebook.readNameList(kind)).filter(isAmong);
  const [from, into] = [fromName, intoName].map((name) => names.find((each) => each.name === name));
  const canMerge = from && into && from !== into;
  if (canMerge) {
    await notebook.mergeNames(kind, from, into);
  }
  return canMerge;
}

const STEPS = {
  async add(model, notebook, { fields }) {
    const id = await add(notebook, { ...fields, questionText: 'Q' });
    model.items.push({ id, ...fields, createdAt: now(), reviews: [] });
  },
  async rate(model, notebook, { stars }, item) {
    const { after } = await notebook.rate(item.id, stars, { takesCompleted: true });
    item.isCompleted = after.state === 'completed';
    item.reviews.push({ day: todayOf(model), stars });
  },
  async rateAndUndo(_model, notebook, { stars }, item) {
    await notebook.undoRescheduling(await notebook.rate(item.id, stars, { takesCompleted: true }));
  },
  async edit(_model, notebook, { fields }, item) {
    await edit(notebook, item.id, fields);
    Object.assign(item, fields);
  },
  async reset(_model, notebook, _choice, item) {
    await notebook.resetSchedule(item.id);
    item.isCompleted = false;
  },
  async complete(_model, notebook, _choice, item) {
    await notebook.markCompleted(item.id);
    item.isCompleted = true;
  },
  async delete(model, notebook, _choice, item) {
    await notebook.deleteItems([item.id]);
    model.items = model.items.filter((each) => each !== item);
  },
  /** Out as a ZIP and in again, with its history or as new. */
  async import(model, notebook, { withHistory }, item) {
    const bytes = await share(notebook, [item.id], withHistory);
    await STEPS.delete(model, notebook, null, item);
    await importZip(notebook, bytes);
    model.items.push(
      withHistory ? item : { ...item, createdAt: now(), reviews: [], isCompleted: false },
    );
  },
  async mergeSubjects(model, notebook, { fields }, { subject }) {
    if (await merge(notebook, 'subjects', subject, fields.subject)) {
      for (const item of model.items.filter((each) => each.subject === subject)) {
        item.subject = fields.subject;
      }
    }
  },
  async mergeContents(model, notebook, _choice, { subject }) {
    const isAmong = (each) => each.subject === subject;
    if (await merge(notebook, 'learningContents', 'Two', 'One', isAmong)) {
      for (const item of model.items.filter(isAmong)) {
        item.learningContent &&= 'One';
      }
    }
  },
  async mergeReasons(model, notebook) {
    if (await merge(notebook, 'reasons', 'Slip', 'Method')) {
      for (const item of model.items) {
        item.reasons = unique(item.reasons.map((name) => (name === 'Slip' ? 'Method' : name)));
      }
    }
  },
  wait: (_model, _notebook, { hours }) => setNow(now() + hours * HOUR),
  fly(model, _notebook, { zone }) {
    model.zone = zone;
    global.setTimeZone(zone);
  },
};

/** The lowest average first, then the most ratings. */
const byWeakness = (a, b) =>
  averageOf(a.reviews) - averageOf(b.reviews) || b.reviews.length - a.reviews.length;

function areasOf(rated, nameOf) {
  return unique(rated.map(nameOf))
    .map((name) => ({
      name,
      reviews: rated.filter((item) => nameOf(item) === name).flatMap((item) => item.reviews),
    }))
    .sort(byWeakness)
    .map(({ name, reviews }) => [name, reviews.length, averageOf(reviews)]);
}

const subjectOf = ({ subject }) => subject;
const contentOf = ({ subject, learningContent }) => `${subject} ${learningContent}`;

function figuresOf(model, days, subject) {
  const today = todayOf(model);
  const from = days ? daysBefore(today, days - 1) : '';
  const items = model.items.filter((item) => item.subject === (subject ?? item.subject));
  const recorded = items.filter(
    (item) =>
      dayAt(item.createdAt, model.zone) >= from ||
      missesIn(item.reviews.filter(({ day }) => day >= from)) > 0,
  );
  const rated = items
    .map((item) => ({ ...item, reviews: item.reviews.filter(({ day }) => day >= from) }))
    .filter((item) => item.reviews.length > 0);
  const weakest = rated.toReversed().sort(byWeakness);
  const weak = weakest.filter((item) => !item.isCompleted && averageOf(item.reviews) < 5);
  const reviews = rated.flatMap((item) => item.reviews);

  return {
    reasons: unique(recorded.flatMap((item) => item.reasons))
      .map((name) => [name, recorded.filter((item) => item.reasons.includes(name)).length])
      .sort((a, b) => b[1] - a[1]),
    subjects: areasOf(rated, subjectOf),
    learningContents: areasOf(
      rated.filter((item) => item.learningContent),
      contentOf,
    ),
    mostMissed: weakest
      .map((item) => [item.id, missesIn(item.reviews), item.reviews.length])
      .filter(([, misses]) => misses > 0)
      .sort((a, b) => b[1] - a[1])
      .slice(0, 10),
    days: unique(reviews.map(({ day }) => day)).map((day) => {
      const onDay = reviews.filter((review) => review.day === day);
      return { day, ratings: onDay.length, misses: missesIn(onDay) };
    }),
    paper: ids(weak).slice(0, 10),
    offersPaper: weak.length > 0,
    hasRecentItems: recorded.length > 0,
  };
}

async function shownFor(notebook, scope, today) {
  const stats = await notebook.readStats(scope, today);
  const asArea = (nameOf) => (area) => [nameOf(area), area.ratings, area.average];
  return {
    reasons: stats.reasons.map(({ name, count }) => [name, count]),
    subjects: stats.subjects.map(asArea(subjectOf)),
    learningContents: stats.learningContents.map(asArea(contentOf)),
    mostMissed: stats.mostMissed.map(({ id, misses, ratings }) => [id, misses, ratings]),
    days: stats.days,
    offersPaper: stats.hasWeakItems,
    hasRecentItems: stats.hasRecentItems,
    paper: await notebook.readWeakestIds(scope, today),
  };
}

async function expectStats(notebook, model) {
  const { subjects } = await notebook.readNames();
  for (const days of [7, 30, undefined]) {
    for (const subject of [undefined, subjects[0]]) {
      expect(await shownFor(notebook, { days, subjectId: subject?.id }, todayOf(model))).toEqual(
        figuresOf(model, days, subject?.name),
      );
    }
  }
}

/** What the rows of Stats open. */
async function expectAll(notebook, { items }) {
  async function expectFound(filters, isWanted) {
    const wanted = items.filter(isWanted).toReversed();
    const rated = wanted.filter((item) => item.reviews.length > 0).sort(byWeakness);
    const weakestFirst = ids([...rated, ...wanted.filter((item) => item.reviews.length === 0)]);
    const query = { ...filters, order: 'weakest' };
    expect(ids(await notebook.findItems(query, EVERYTHING))).toEqual(weakestFirst);
    expect(await notebook.findItemIds(query)).toEqual(weakestFirst);
    expect(await notebook.countItems(filters)).toBe(wanted.length);
  }

  await expectFound({}, () => true);
  await expectFound({ lastStars: [1, 2] }, (item) => item.reviews.at(-1)?.stars <= 2);
  await expectFound({ lastStars: [0] }, (item) => item.reviews.length === 0);
  for (const { id, name } of await notebook.readNameList('reasons')) {
    await expectFound({ reasonId: id }, (item) => item.reasons.includes(name));
  }
  for (const { id, name, subject } of await notebook.readNameList('learningContents')) {
    await expectFound(
      { learningContentId: id },
      (item) => contentOf(item) === `${subject} ${name}`,
    );
  }

  const byDue = (await notebook.findItems({ order: 'due' }, EVERYTHING)).map(
    ({ state, dueDay }) => `${state === 'active' ? 0 : 1} ${dueDay}`,
  );
  expect([byDue.length, byDue]).toEqual([items.length, byDue.toSorted()]);
}

const often = (name, times) => Array(times).fill(name);
const steps = fc.array(
  fc.record({
    name: fc.constantFrom(
      ...Object.keys(STEPS),
      ...often('add', 5),
      ...often('rate', 12),
      ...often('wait', 3),
    ),
    which: fc.nat(50),
    fields: fc.record({
      subject: fc.constantFrom('Art', 'Maths', 'Physics'),
      learningContent: fc.constantFrom('', 'One', 'Two'),
      reasons: fc.subarray(['Method', 'Reading', 'Slip']),
    }),
    stars: fc.integer({ min: 1, max: 5 }),
    hours: fc.constantFrom(1, 13, 24, 5 * 24, 6 * 24, 23 * 24),
    zone: fc.constantFrom(...ZONES),
    withHistory: fc.boolean(),
  }),
  { minLength: 70, maxLength: 100 },
);

test('Stats, and the lists that it opens, always agree with the model', async () => {
  const play = async (choices) => {
    phone.wipe();
    global.setTimeZone(ZONES[0]);
    setNow('2027-03-01T09:00Z');
    const notebook = await reopen();
    const model = { zone: ZONES[0], items: [] };

    for (const choice of choices) {
      const item = model.items[choice.which % model.items.length];
      await STEPS[item ? choice.name : 'add'](model, notebook, choice, item);
      await expectStats(notebook, model);
      await expectAll(notebook, model);
    }
  };
  await fc.assert(fc.asyncProperty(steps, play), { seed: 12, numRuns: 8, endOnFailure: true });
});
