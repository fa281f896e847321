import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { beforeAll, expect, test } from 'vitest';

import { mailsTo } from '@test/support/backend';
import { addBooks } from '@test/support/finance';
import { createStudio } from '@test/support/studio';

let books;
beforeAll(async () => {
  books = await addBooks(await createStudio());
});

async function pagesOf(invoiceId) {
  const { base64 } = await books.owner.call('invoicePdf', { invoiceId });
  return (await extractText(new Uint8Array(Buffer.from(base64, 'base64')))).text;
}

test('the PDFs of an invoice and its credit note carry the name, the tax and the link', async () => {
  const invoiceId = await books.issue({ unitPriceMinor: 140_00, taxPct: 9.975 });
  const [page] = await pagesOf(invoiceId);
  expect(page).toContain('Jiří Müller');
  expect(page).toMatch(/Tax at 9\.975%\s+£13\.97\s+Total\s+£153\.97/);

  const { targetId } = await books.owner.act('invoice.credit', {
    invoiceId,
    reason: 'Łódź (visit) cancelled',
  });
  const [credit] = await pagesOf(targetId);
  for (const words of [
    'Credit note',
    (await books.get('invoices', invoiceId)).number,
    '-£153.97',
    'Łódź (visit) cancelled',
  ])
    expect(credit).toContain(words);
});

test('an invoice that cannot be printed is not issued; an older one can be exported and credited', async () => {
  const { owner, draft, addInvoice, get } = await addBooks(await createStudio());
  const draftId = await draft({ description: '設計' });
  await expect(owner.act('invoice.issue', { invoiceId: draftId })).rejects.toThrow(
    '“設” in line 1',
  );
  expect(await get('invoices', draftId)).toMatchObject({ status: 'draft', number: null });

  const { id: invoiceId } = await addInvoice({ sequence: 5, buyer: { name: '山田' } });
  await expect(owner.call('invoicePdf', { invoiceId })).rejects.toThrow(/“山”.*Credit the invoice/);
  const { entries } = await owner.call('readArchivePage', { section: 'invoicePdfs', after: null });
  expect(entries).toMatchObject([{ name: 'invoices/Invoice-INV-0005.pdf.txt' }]);

  const credit = (reason) => owner.act('invoice.credit', { invoiceId, reason });
  await expect(credit('再発行')).rejects.toThrow('“再” in the reason');
  expect(await credit('Reissued')).toMatchObject({ state: 'executed' });
});

test('a long invoice runs over numbered pages and loses no line', async () => {
  const lines = Array.from({ length: 50 }, (_, index) => ({
    description: `Pokoj č. ${index + 1}`,
    quantity: 1,
    unitPriceMinor: 241_67,
    taxPct: 20,
  }));
  const { targetId } = await books.owner.act('invoice.draft', {
    from: 'lines',
    projectId: null,
    currency: 'GBP',
    lines,
  });
  const pages = await pagesOf(targetId);

  expect(pages[1]).toContain('DESCRIPTION');
  pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
  expect(pages.join().match(/Pokoj č\. \d+/g)).toEqual(lines.map((line) => line.description));
  expect(pages.at(-1)).toMatch(/£2,416\.70\s+Total\s+£14,500\.20/);
});

test('a reminder leaves only once approved, with its PDF, and not after the client has paid', async () => {
  const { owner, client, addInvoice } = books;
  const { id: invoiceId } = await addInvoice({ sequence: 77 });
  const first = await owner.act('invoice.remind', { invoiceId });
  const second = await owner.act('invoice.remind', { invoiceId, body: 'Please pay.' });
  expect(await mailsTo(client.email)).toEqual([]);

  await owner.call('approveAction', { actionId: first.id });
  await owner.act('payment.record', { invoiceId, amount: 100_00 });
  expect(await owner.call('approveAction', { actionId: second.id })).toMatchObject({
    state: 'failed',
  });
  expect(await mailsTo(client.email)).toMatchObject([
    {
      subject: 'Reminder: invoice INV-0077 from Hart Architects',
      text: expect.stringContaining('£500.00'),
      attachments: [{ name: 'Invoice-INV-0077.pdf' }],
    },
  ]);
});

test("the accountant's files hold what was issued and paid in the period, with text kept as text", async () => {
  const { owner, addInvoice } = books;
  const sketch = {
    issued: '2021-05-31',
    dueAt: '2021-06-30',
    amount: 140_00,
    taxPct: 9.975,
    buyer: { name: '=SUM(A1)' },
  };
  const { id: invoiceId } = await addInvoice(sketch);
  await addInvoice({ ...sketch, status: 'draft' });
  await addInvoice({ ...sketch, issued: '2021-06-01' });
  await owner.act('payment.record', { invoiceId, amount: 50_00, paidOn: '2021-05-31' });

  async function rowsOf(name) {
    const { base64 } = await owner.call(name, { unit: 'month', day: '2021-05-02' });
    return Papa.parse(Buffer.from(base64, 'base64').toString(), {
      header: true,
      skipEmptyLines: true,
    }).data;
  }
  expect(await rowsOf('invoicesCsv')).toMatchObject([
    {
      Client: "'=SUM(A1)",
      Project: 'Canal Loft',
      Status: 'Overdue',
      Net: '140.00',
      Tax: '13.97',
      Balance: '103.97',
    },
  ]);
  expect(await rowsOf('paymentsCsv')).toMatchObject([{ Date: '2021-05-31', Amount: '50.00' }]);
});
