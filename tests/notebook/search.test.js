import { add, edit, EVERYTHING, reopen, setNow } from '../support/notebook';

async function finds(text, search) {
  const notebook = await reopen();
  await add(notebook, { subject: '-', questionText: text });
  return (await notebook.findItems({ search }, EVERYTHING)).length === 1;
}

test.each([
  ['Über alles', 'uber'],
  ['Solve 3x − 7 = 11', '3x-7'],
  ['Solve 3x-7=11', '3x − 7'],
  ['6 × 8', '6×8'],
  ['f( x, y )', 'f(x,y)'],
  ['problem #4', '#4'],
  ['uber', 'ÜBER'],
  ['cafe\u0301', 'café'],
  ['Straße', 'STRASSE'],
  ['Việt Nam, Łódź, Tromsø', 'viet lodz tromso'],
  ['İstanbul', 'istanbul'],
  ['ΛΌΓΟΣ', 'λογος'],
  ['λόγος', 'γοσ'],
  ['5 µm', 'μm'],
  ['ＡＢＣ１２３', 'abc123'],
  ['ガイド', 'ｶﾞｲﾄﾞ'],
  ['求这个函数的最小值', '函数'],
  ['函数 最小值', '最小\u3000函数'],
  ['deﬁne 𝑥', 'define x'],
  ['don’t use −3', "don't -3"],
  ['one two three', '  hre   ONE '],
  ['a ≠ b', '=\u0338'],
  ['rose by 50%', '50%'],
  ['a_n \\frac{1}{2}', 'a_n \\frac'],
  [`"it's"; DROP TABLE items; --`, `"it's";`],
  ['किताब', 'किता'],
  ['a\0b', 'ab'],
  ['كَتَبَ', 'كتب'],
  ['أحمد كتـــاب', 'احمد ﻛﺘﺎﺏ'],
  ['کتاب فارسی', 'كتاب فارسي'],
  ['שָׁלוֹם', 'שלום'],
  ['за́мок, ёлка', 'замок елка'],
  ['photo\u00ADsynthesis', 'photosynthesis'],
  ['zero\u200Bwidth \u202Aleft\u202C', 'zerowidth le\u2060ft'],
  ['⼈⼝ ⻓⽅形', '人口 长方形'],
  ['3–5, 6—7, 8‑9', '3-5 6-7 8-9'],
  ['f′(x) and g″(x)', "f'(x) g''(x)"],
  ['it´s 20℃', "it's 20°c"],
  ['∆ABC, ∑', 'ΔABC Σ'],
  ['cœur, Cæsar, Ⅱ', 'coeur caesar ii'],
  ['add ½…', '1/2...'],
  ['the mean x̄', 'x̄'],
  ['2ax\u0305 = 5', 'x̄'],
  ['ŷ = x̄', 'y x'],
  ['il a', 'à'],
  ['über', 'ü'],
])('%j is found by %j', async (text, search) => {
  expect(await finds(text, search)).toBe(true);
});

test.each([
  ['a ≠ b', '='],
  ['a =\u0338 b', '='],
  ['a = b', '≠'],
  ['x²', 'x2'],
  ['x + 1', 'x̄'],
  ['x̂ = 5', 'x̄ = 5'],
  ['v = 2', 'v\u20D7'],
  ['1½', '11'],
  ['ѓ', 'г'],
  ['किताब', 'कताब'],
  ['กิน', 'กน'],
  ['がく', 'かく'],
  ['한국', '하'],
  ['мой', 'мои'],
  ['rose by 50', '%'],
  ['abn', 'a_n'],
  ['one two', 'one three'],
])('%j is not found by %j', async (text, search) => {
  expect(await finds(text, search)).toBe(false);
});

test('search covers every field, never spans two, and follows an edit', async () => {
  const notebook = await reopen();
  const id = await add(notebook, {
    questionText: 'alpha',
    answerText: 'bravo',
    note: 'charlie',
    subject: 'delta',
    learningContent: 'echo',
    reasons: ['foxtrot'],
    tags: ['golf'],
  });
  const count = async (search) => (await notebook.findItems({ search }, EVERYTHING)).length;

  expect(await count('golf foxtrot echo delta charlie bravo alpha')).toBe(1);
  expect(await count('alphabravo')).toBe(0);
  await edit(notebook, id, { tags: ['hotel'] });
  expect([await count('golf'), await count('hotel')]).toEqual([0, 1]);
});

test('filters combine with each other and with search', async () => {
  const notebook = await reopen();
  const wanted = { questionText: 'limit', subject: 'Maths', tags: ['exam'] };
  const id = await add(notebook, wanted);
  await add(notebook, { ...wanted, questionText: 'series' });
  await add(notebook, { ...wanted, subject: 'Physics' });
  await add(notebook, { ...wanted, tags: [] });
  await notebook.markCompleted(await add(notebook, wanted));
  setNow('2027-01-06T00:00');
  await add(notebook, wanted);

  const { subjects, tags } = await notebook.readNames();
  const filters = {
    search: 'lim',
    subjectId: subjects[0].id,
    tagId: tags[0].id,
    state: 'active',
    created: { from: '2027-01-05', to: '2027-01-05' },
  };
  expect((await notebook.findItems(filters, EVERYTHING)).map((row) => row.id)).toEqual([id]);
  for (const name of Object.keys(filters)) {
    expect(await notebook.findItems({ ...filters, [name]: undefined }, EVERYTHING)).toHaveLength(2);
  }
});

test('a sign joins only its own neighbours, and # finds a tag but not the plain word', async () => {
  expect(await finds('7 − 3x', '3x-7')).toBe(false);
  const notebook = await reopen();
  const tagged = await add(notebook, { questionText: 'A', tags: ['Exam'] });
  await add(notebook, { questionText: 'exam' });
  expect(await notebook.findItemIds({ search: '#exam' })).toEqual([tagged]);
});
