import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { Refusal } from '@domain/contracts/errors';
import { IMPORT_MAX_BYTES, IMPORT_MAX_ROWS } from '@domain/limits/import';
import { readImport } from '@server/services/import/read-import';
import { CHART_SHEET, workbook } from '@test/support/workbook';

const read = (file, choices = {}) =>
  readImport(Buffer.from(file), { list: 'contacts', ...choices }, 'GBP');
const contactsOf = async (file, choices?) =>
  (await read(file, choices)).entries.map(({ fields }) => fields);
const card = (version, ...lines) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');

/** A zip's directory gives each part's unpacked size 24 bytes into its entry. */
function inflatedWorkbook() {
  const file = workbook({ A: randomBytes(100_000).toString('hex') });
  file.writeUInt32LE(90_000_000, file.lastIndexOf('PK\x01\x02') + 24);
  return file;
}

const ZOE = { name: 'Zoë Vidal', email: 'zoe@vidal.example' };

describe('a table', () => {
  test.each([
    ['semicolons', 'Name;Email\nZoë Vidal;zoe@vidal.example'],
    ['tabs and old Mac line ends', 'Name\tEmail\rZoë Vidal\tzoe@vidal.example\r'],
    [
      'a title and empty rows',
      'Clients, past, present\n\nName;Email\n;\n\nZoë Vidal;zoe@vidal.example\n;',
    ],
    ['a line that names the separator', 'sep=|\nNAME |EMAIL\nZoë Vidal| ZOE@Vidal.example '],
    ['spaces after separators', 'Notes, Name, Email\n"a, b", Zoë Vidal, zoe@vidal.example'],
    ['a reference beside the name', 'Name No.,Name,Email\n7,Zoë Vidal,zoe@vidal.example'],
    ['no header', 'Zoë Vidal,zoe@vidal.example'],
    ['headers in an unknown language', 'Nimi,Email\nZoë Vidal,zoe@vidal.example'],
    [
      'split names in any order',
      'email,last_name,firstName\nZoë <zoe@vidal.example>,Vidal, Zoe\u0308',
    ],
  ])('with %s', async (_kind, file) => {
    expect(await read(file)).toMatchObject({ entries: [{ fields: ZOE }], refused: [] });
  });

  test.each(['utf8', 'utf16', 'win1252'])('in %s', async (encoding) => {
    const file = iconv.encode('Name;Firma\r\nJürgen Weiß;Café Müller\r\n', encoding);
    expect(await contactsOf(file)).toMatchObject([{ name: 'Jürgen Weiß', company: 'Café Müller' }]);
  });

  test.each([
    'Given Name,Family Name,Organization 1 - Name,E-mail 1 - Value,Phone 1 - Value',
    'First Name,Last Name,Company,E-mail Address,Business Phone',
    'Person - First name,Person - Last name,Person - Organization,Person - Email - Work,Person - Phone - Mobile',
    'Vorname,Name,Firma,E-Mail-Adresse,Telefon (geschäftlich)',
    'Nombre,Apellidos,Empresa,Dirección de correo electrónico,Número de teléfono',
    'Prénom,Nom,Société,Adresse de messagerie,Tél. mobile',
    'Nome,Cognome,Azienda,Indirizzo e-mail,Cellulare',
  ])('under the header %s', async (header) => {
    expect(await contactsOf(`${header}\nZoë,Vidal,Vidal SA,zoe@vidal.example,0612`)).toMatchObject([
      { ...ZOE, company: 'Vidal SA', phone: '0612' },
    ]);
  });

  test('keeps further emails and addresses in the notes, and takes no label for a value', async () => {
    const file = [
      'Name,E-mail 1 - Label,E-mail 1 - Value,Business Fax,Home Street,Home City,Business Street,Business City',
      'Zoë Vidal,* Home,zoe@vidal.example ::: z@work.example,0100,2 Bath Road,Bath,9 Quay,Hull',
    ].join('\n');
    expect(await contactsOf(file)).toMatchObject([
      {
        ...ZOE,
        phone: '',
        address: '2 Bath Road, Bath',
        notes: 'Other email: z@work.example\nOther address: 9 Quay, Hull',
      },
    ]);
  });

  test('tells a client company from its contact person', async () => {
    expect(await contactsOf('Client,Contact\nVidal SA,Zoë Vidal')).toMatchObject([
      { name: ZOE.name, company: 'Vidal SA' },
    ]);
    expect(await contactsOf('Client,Contact\nZoë Vidal,zoe@vidal.example')).toMatchObject([ZOE]);
  });

  test('names a nameless row by its company or email', async () => {
    const contacts = await contactsOf('Name,Company,Email\n,Vidal SA,n/a\n,,zoe@vidal.example');
    expect(contacts.map(({ name }) => name)).toEqual(['Vidal SA', ZOE.email]);
  });

  test('gives the place and the reason of each refused row', async () => {
    const file = `Name,Email,Notes\n\nAl,al berg@x.example,\n,,hello\n${'x'.repeat(121)},,\nBo,,a,b\nTotal,,4`;
    expect((await read(file)).refused).toMatchObject([
      { row: 3, reason: '“al berg@x.example” is not a valid email address.' },
      { row: 4, reason: 'There is no name, company, email or phone.' },
      { row: 5, reason: 'Name: Use at most 120 characters.' },
      { row: 6, reason: expect.stringMatching(/more cells than columns/) },
      { row: 7, reason: 'This row is a total.' },
    ]);
  });

  test('refuses a phone number whose digits a spreadsheet has rounded away', async () => {
    expect((await read('Name,Phone\nAl,4.47911E+11')).refused).toMatchObject([
      { reason: expect.stringMatching(/rounded the phone number/) },
    ]);
  });

  test('follows corrected columns', async () => {
    expect(
      await contactsOf('Name,Ref\nVidal SA,Zoë', { fields: ['company', 'name'] }),
    ).toMatchObject([{ name: 'Zoë', company: 'Vidal SA' }]);
  });
});

describe('a vCard', () => {
  test('2.1, in quoted-printable that breaks inside a letter', async () => {
    const file = card(
      '2.1',
      'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Zo=C3=',
      '=AB Vidal',
      'ORG;CHARSET=Windows-1252;QUOTED-PRINTABLE:Caf=E9;Kitchen',
      'TEL;WORK;FAX:0100',
      'TEL;CELL:0612',
    );
    expect(await contactsOf(file)).toMatchObject([
      { name: ZOE.name, company: 'Café', phone: '0612' },
    ]);
  });

  test('3.0, with groups, folds, escapes and doubled returns', async () => {
    const file = card(
      '3.0',
      'N:Vidal;Zoë;;;',
      'ORG:Vidal\\, Roy \\; Co;',
      'EMAIL:old@vidal.example',
      'item1.EMAIL;type=INTERNET;type=pref:zoe@vid',
      ' al.example',
    );
    expect(await contactsOf(file.replaceAll('\r', '\r\r'))).toMatchObject([
      { ...ZOE, company: 'Vidal, Roy ; Co' },
    ]);
  });

  test('4.0, with links for numbers and colons in parameters', async () => {
    const file = card(
      '4.0',
      'FN:Zoë Vidal',
      'TEL;VALUE=uri;TYPE="fax":tel:+33-100',
      'TEL;VALUE=uri;TYPE="voice,cell":tel:+33-612',
      'ADR;GEO="geo:48.8,2.3":;;4 rue Oberkampf;Paris;;75011;',
    );
    expect(await contactsOf(file)).toMatchObject([
      { phone: '+33-612', address: '4 rue Oberkampf, Paris, 75011' },
    ]);
  });

  test('that is cut off is refused alone', async () => {
    const { entries, refused } = await read(
      `${card('3.0', 'FN:Al')}BEGIN:VCARD\r\nVERSION:3.0\r\nFN:B`,
    );
    expect([entries.length, refused]).toMatchObject([1, [{ row: 2 }]]);
  });
});

test('a workbook opens at its likeliest sheet, or the chosen one', async () => {
  const file = workbook({
    Chart: CHART_SHEET,
    Suppliers: [['Company'], ['Brick Ltd']],
    Clients: [['Our clients'], [], ['Name', 'Phone'], ['Zoë Vidal', 33612345678]],
  });
  expect(await read(file)).toMatchObject({
    sheets: ['Suppliers', 'Clients'],
    entries: [{ row: 4, fields: { name: ZOE.name, phone: '33612345678' } }],
  });
  expect(await contactsOf(file, { sheet: 'Suppliers' })).toMatchObject([{ name: 'Brick Ltd' }]);
});

test("a cell's text is not taken for its place", async () => {
  const notes = 'Bay window, r = "2 m" or r="ZZZ9999999"';
  const file = workbook({
    A: [
      ['Name', 'Notes'],
      ['Zoë Vidal', notes],
    ],
  });

  expect(await contactsOf(file)).toMatchObject([{ notes }]);
});

test.each([
  ['is empty', () => 'Name,Email\n', /no rows/],
  ['is too large', () => Buffer.alloc(IMPORT_MAX_BYTES + 1), /larger than 10 MB/],
  ['has too many rows', () => `Name\n${'Al\n'.repeat(IMPORT_MAX_ROWS + 1)}`, /10,000 rows/],
  ['has an open quote', () => 'Name,Email\n"Al,\nBo,', /Row 2 has a stray quotation mark/],
  [
    'is a picture',
    () => Buffer.from('ffd8ffe000104a4649460001010000', 'hex'),
    /not CSV, XLSX or vCard/,
  ],
  ['claims to unpack to 90 MB', inflatedWorkbook, /too large once opened/],
  ['is an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old XLS/],
  ['is half a workbook', () => workbook({ A: [['Name']] }).subarray(0, 200), /damaged/],
  [
    'spans every cell of a sheet',
    () => workbook({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
    /too large once opened/,
  ],
  [
    'hides that behind a prefix',
    () => workbook({ A: '<row x:r="1048576"><c x:r="XFD1048576"><v>1</v></c></row>' }),
    /too large once opened/,
  ],
  ['numbers a row 1e9', () => workbook({ A: '<row r="1e9"/>' }), /damaged/],
])('a file that %s is refused whole', async (_kind, file, reason) => {
  await expect(read(file())).rejects.toThrow(reason);
});

test('any bytes are read or refused in words', async () => {
  const starts = fc.constantFrom(
    '',
    'Name,Email\n',
    'BEGIN:VCARD\nVERSION:2.1\n',
    'PK\x03\x04',
    '\x1b$B',
  );
  await fc.assert(
    fc.asyncProperty(
      starts,
      fc.uint8Array({ maxLength: 200, size: 'max' }),
      async (start, bytes) => {
        await read(Buffer.concat([Buffer.from(start), bytes])).catch((error) =>
          expect(error).toBeInstanceOf(Refusal),
        );
      },
    ),
  );
});
