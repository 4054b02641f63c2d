import { classifyTextChange } from '../../../src/domain/wordLists/classifyTextChange';

test.each([
  ['ca', 'cat', 'typing'],
  ['cat', 'cat,', 'typing'],
  ['Mr', 'Mr.', 'typing'],
  ['i', 'ice ', 'typing'],
  ['cat', '', 'typing'],
  ['', 'Mary-Jane', 'typing'],
  ['cat', 'cat\n', 'return'],
  ['cat', 'c\nat', 'return'],
  ['cat', '\n', 'return'],
  ['', 'cat\n', 'listPaste'],
  ['', '1. cat', 'listPaste'],
  ['elephants', 'cat, dog', 'listPaste'],
])('classifies the change from %j to %j as %s', (previousText, text, expectedKind) => {
  expect(classifyTextChange(previousText, text)).toBe(expectedKind);
});
