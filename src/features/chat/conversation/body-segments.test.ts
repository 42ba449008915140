import { splitBody } from './body-segments';

function listUrls(body: string) {
  return splitBody(body, []).flatMap(({ url }) => url ?? []);
}

test.each([
  ['See https://a.example/b?c=1.', 'https://a.example/b?c=1'],
  ['(www.a.example)', 'https://www.a.example'],
  ['https://a.example/Dock_(bay)', 'https://a.example/Dock_(bay)'],
])('%s links to %s', (body, url) => {
  expect(listUrls(body)).toEqual([url]);
});

test('no scheme but http and https becomes a link', () => {
  expect(listUrls('javascript:alert(1) file:///notes countersign://tasks')).toEqual([]);
});

test('a name with pattern characters is matched literally', () => {
  const mention = { userId: 'user-2', name: 'A. Lee (nights)' };
  expect(splitBody('Ask @A. Lee (nights).', [mention])).toEqual([
    { text: 'Ask ' },
    { text: '@A. Lee (nights)', mention },
    { text: '.' },
  ]);
});
