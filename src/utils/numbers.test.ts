import { parseInteger } from './numbers';

test.each([' 40 ', '٤٠', '۴۰', '४०', '４０', '040'])('%j is 40', (text) => {
  expect(parseInteger(text)).toBe(40);
});

test.each(['', '4 0', '-4', '4.5', '1e2', 'forty'])('%j is not an integer', (text) => {
  expect(parseInteger(text)).toBeNull();
});
