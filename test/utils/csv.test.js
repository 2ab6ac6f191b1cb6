import { encodeTextCell } from '../../src/utils/csv.js';

test.each([
  '=1+1',
  '+1 555 010 0142',
  '-5',
  '@SUM(A1)',
  "'quoted",
  '07200000017',
  '123456789012',
  '10614141000004158',
  '4.10',
  '.5',
  '12E3',
  '10%',
  '3-15',
  '3/15/27',
  'MAR-15',
  '15-Mar',
  'SEPT2',
  'MAR-31000',
  '2027-01-10',
  '1:30',
  '1:30 PM',
  '1 1/2',
  '(123)',
  '125-',
  '$25',
  '25 €',
  'Fri 3/4',
  '2027-01-10 10:30',
  'TRUE',
  '4410-12',
  '2210-10-12',
])('%j gets one leading apostrophe', (text) => {
  expect(encodeTextCell(text)).toBe(`'${text}`);
});

test.each(['\tx', '\rx', '1,250'])('%j gets the apostrophe inside its quotes', (text) => {
  expect(encodeTextCell(text)).toBe(`"'${text}"`);
});

test.each([
  '731190452',
  '12345678901',
  '0482-771936',
  'Peña Supply',
  'Dock 3',
  'Market 15',
  '4410-55',
  '(555) 010-0142',
  '310 lb',
  'E5',
])('%j is exact', (text) => {
  expect(encodeTextCell(text)).toBe(text);
});

test.each([
  ['Moss Paper, Inc.', '"Moss Paper, Inc."'],
  ['24" tile', '"24"" tile"'],
  ['one\ntwo', '"one\ntwo"'],
  ['a;=1+1', '"a;=1+1"'],
])('%j is quoted', (text, expected) => {
  expect(encodeTextCell(text)).toBe(expected);
});
