import { readFile } from 'node:fs/promises';

import { button, expect, field, signIn, test, text } from '@test/support/browser';

const FILE = [
  'Angebote 2027',
  '',
  'Projekt;Kunde;E-Mail;Netto;Abschluss',
  'Dachausbau;Lena Weiß;lena@weiss.example;12.500,00;03.04.2027',
  'Praxis;Jörg Ott;jo@ott.example;980,45;',
  'Scheune;Ada Roth;ada@roth.example;Auf Anfrage;',
].join('\r\n');

test('a file is corrected and imported, a contact from it is found and exported, and the import is undone @phone', async ({
  page,
  studio,
}) => {
  const choose = (name) => page.getByRole('radio', { name, exact: true }).click();
  async function pickFromMenu(item) {
    await button(page, 'Import, export and hand over').click();
    await button(page, item).click();
  }
  await signIn(page, studio.member, studio.path('crm/deals'));
  await button(page, 'Import deals').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({ name: 'Angebote.csv', mimeType: 'text/csv', buffer: Buffer.from(FILE) });

  await expect(button(page, 'Choose the day first')).toBeDisabled();
  await choose('3 Apr 2027');
  await expect(button(page, 'Import 3 rows')).toBeEnabled();
  await button(page, /^Netto.*Left out/).click();
  await choose('Value');
  await expect(text(page, 'Row 6 · “Auf Anfrage” is not an amount.')).toBeVisible();
  await button(page, 'Import 2 rows').click();
  await button(page, 'Show deals').click();
  await expect(text(page, '£13,480.45')).toBeVisible();

  await page.getByRole('tab', { name: 'Contacts' }).click();
  await field(page, 'Search contacts').fill('weiss');
  await expect(button(page, /Lena Weiß/)).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pickFromMenu(/^Export all contacts/),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '"Lena Weiß","","lena@weiss.example"',
  );

  await pickFromMenu(/^Import a file/);
  await button(page, 'Undo').click();
  await button(page, 'Undo it').click();
  await expect(text(page, 'Import undone')).toBeVisible();
  expect([await studio.list('deals'), await studio.list('contacts')]).toEqual([[], []]);
});
