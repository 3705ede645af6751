import {
  filterByName,
  findMentionedIds,
  findMentionQuery,
  getMentionLabel,
  insertMention,
} from '@/lib/mentions';

const buildPerson = (id, name) => ({ id, name, email: `${id}@example.com` });
const COLLEAGUES = [
  buildPerson('ann', 'Ann'),
  buildPerson('lee', 'Ann Lee'),
  buildPerson('jose', 'José Núñez (Jr.)'),
  buildPerson('sam1', 'Sam Cole'),
  buildPerson('sam2', 'Sam Cole'),
];

test.each([
  ['@Ann Lee, see this', ['lee']],
  ['@ann and @ANN', ['ann']],
  ['cc @José Núñez (Jr.)', ['jose']],
  ['@Annette', []],
  ['write to billing@ann.example', []],
])('"%s" mentions %j', (text, expectedIds) => {
  expect(findMentionedIds(text, COLLEAGUES)).toEqual(expectedIds);
});

test('the label of a colleague who shares a name mentions only that colleague', () => {
  const label = getMentionLabel(COLLEAGUES[4], COLLEAGUES);

  expect(findMentionedIds(`@${label} hello`, COLLEAGUES)).toEqual(['sam2']);
});

test.each(['priya@summit', '60k @ 1.35', '@Ann\nnext line'])('"%s" opens no picker', (text) => {
  expect(findMentionQuery(text, text.length)).toBeUndefined();
});

test('a mention is inserted at the caret, and the text after it stays', () => {
  const text = 'Ask @le about it';

  expect(insertMention(text, findMentionQuery(text, 7), 'Ann Lee')).toBe('Ask @Ann Lee about it');
});

test('a name matches from the start of any word, without its accents', () => {
  expect(filterByName(COLLEAGUES, 'nun').map(({ id }) => id)).toEqual(['jose']);
});
