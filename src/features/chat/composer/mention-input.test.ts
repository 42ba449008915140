import { completeMention, suggestMembers } from './mention-input';

const members = ['Inês Duarte', 'Leo Martin', 'Maya Okafor'].map((name) => ({
  id: name,
  name,
  title: null,
  lastReadSequence: 0,
}));

test.each([
  ['@ma', ['Leo Martin', 'Maya Okafor']],
  ['Ask @ines d', ['Inês Duarte']],
  ['sales@ma', []],
  ['@Maya Okafor ', []],
])('%j suggests %j', (body, expected) => {
  expect(suggestMembers(body, body.length, members).map(({ name }) => name)).toEqual(expected);
});

test('completing a mention keeps the text after the caret', () => {
  expect(completeMention('Ask @le today', 7, 'Leo Martin')).toBe('Ask @Leo Martin today');
});
