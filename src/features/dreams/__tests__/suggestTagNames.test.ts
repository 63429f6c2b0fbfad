import { suggestTagNames } from '../tags/suggestTagNames';

const NAMES = ['door', 'dog', 'вода'];

it.each([
  ['', NAMES],
  ['DO', ['door', 'dog']],
  ['водата', ['вода']],
  ['heron', []],
])('for "%s" suggests %j', (text, expectedNames) => {
  expect(suggestTagNames(NAMES, text, [])).toEqual(expectedNames);
});

it('omits excluded names', () => {
  expect(suggestTagNames(NAMES, 'do', ['Dog'])).toEqual(['door']);
});
