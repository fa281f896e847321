import { expect, test } from 'vitest';

import { writeCsv } from '@server/services/csv/write-csv';

test('a file has the mark and line ends that Excel expects', () => {
  expect(writeCsv(['Name', 'Age'], [['Jiří "JM" Müller', 41]]).toString()).toBe(
    '\ufeff"Name","Age"\r\n"Jiří ""JM"" Müller","41"\r\n',
  );
});

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['=1+1\nmore', "'=1+1\nmore"],
  ['@home', "'@home"],
  ['-2+3', "'-2+3"],
  ['+A1', "'+A1"],
  ['+39 02 1234567', '\t+39 02 1234567'],
  ['07700900418', '\t07700900418'],
  ['447700900418', '\t447700900418'],
  ['-12500.50', '-12500.50'],
  ['2027-05-01', '2027-05-01'],
])('%j is written as %j', (cell, written) => {
  expect(writeCsv(['A'], [[cell]]).toString()).toBe(`\ufeff"A"\r\n"${written}"\r\n`);
});
