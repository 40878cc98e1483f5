import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { refreshAfter } from '../../src/components/data/refreshing';

test.each([
  ['in front', true],
  ['covered', false],
])('a first read that a write overtakes is never shown, on a screen %s', async (_, isFocused) => {
  const client = new QueryClient();
  const answers = [];
  const observer = new QueryObserver(client, {
    queryKey: ['rows'],
    queryFn: () => new Promise((resolve) => answers.push(resolve)),
    staleTime: Infinity,
    meta: { dependsOn: ['items'], navigation: { isFocused: () => isFocused } },
  });
  const shown = new Set();
  const stop = observer.subscribe(({ data }) => data && shown.add(data));

  await refreshAfter(client, { topics: new Set(['items']), outdatedIds: new Set(['a']) });
  answers.forEach((answer, n) => answer(['old masks', 'new masks'][n]));
  await new Promise((resolve) => setTimeout(resolve));

  expect([...shown]).toEqual(['new masks']);
  stop();
  client.clear();
});
