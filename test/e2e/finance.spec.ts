import { readFile } from 'node:fs/promises';

import { extractText } from 'unpdf';

import { collectionRef, touched } from '@server/services/store/records';
import { mailsTo } from '@test/support/backend';
import { button, expect, field, heading, openTab, signIn, test, text } from '@test/support/browser';
import { addBooks } from '@test/support/finance';

const group = (page, name) => page.getByRole('group', { name, exact: true });
const openView = (page, name) => page.getByRole('tab', { name }).click();

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFile(await file.path());
}

async function logTime(page, time) {
  await button(page, 'Log time').click();
  await button(page, /^Project\b/).click();
  await page.getByRole('radio', { name: 'Canal Loft' }).click();
  await field(page, 'Time').fill(time);
  await button(page, 'Save').click();
}

test('from hours to a stage invoice that is mailed, part paid, overdue and paid, with the KPIs following @tablet', async ({
  page,
  studio,
}) => {
  const { client, day } = await addBooks(studio);
  const figure = (name) => button(page, new RegExp(`^${name}`));
  await signIn(page, studio.owner, studio.path('hours'));
  await logTime(page, '1.5');
  await expect(text(page, '1:30 logged')).toBeVisible();
  await expect(group(page, 'My week')).toContainText('1:30 billable');

  await openTab(page, 'Management');
  await expect(figure('Billable hours')).toContainText('1:30');
  await expect(figure('Conversion')).toContainText('—');
  await button(page, 'Billing and rates').click();
  await button(page, /^Hourly rates/).click();
  await field(page, 'Olive Hart').fill('120');
  await button(page, 'Save').click();
  await expect(button(page, /^Hourly rates/)).toContainText('1 personal rate');

  await openView(page, 'Fees');
  await button(page, /Canal Loft/).click();
  await expect(group(page, 'Concept')).toContainText('£180.00');
  await button(page, 'Edit fee').click();
  await field(page, 'Build').fill('1,500');
  await button(page, 'Save').click();
  await expect(group(page, 'Build')).toContainText('£1,500.00');
  await openView(page, 'KPIs');

  await button(page, 'Bill £4,320.00').click();
  await button(page, 'Issue invoice').click();
  await button(page, 'Issue').click();
  await expect(heading(page, 'Invoice INV-0001')).toBeVisible();
  await expect(figure('Revenue')).toContainText('£4,320.00');

  const pdf = await extractText(new Uint8Array(await download(page, 'Download or share PDF')));
  expect(pdf.text[0]).toMatch(/INV-0001.*Jiří Müller.*£5,184\.00/s);

  await button(page, 'Email').click();
  await button(page, 'Review and send').click();
  await expect(button(page, 'Approve')).toBeVisible();
  expect(await mailsTo(client.email)).toEqual([]);
  await button(page, 'Approve').click();
  await expect
    .poll(() => mailsTo(client.email))
    .toMatchObject([{ attachments: [{ name: 'Invoice-INV-0001.pdf' }] }]);
  await button(page, 'Back').click();

  await button(page, 'Record payment').click();
  await field(page, 'Amount').fill('9,000');
  await button(page, 'Save').click();
  await expect(text(page, 'Only £5,184.00 is left to pay on INV-0001')).toBeVisible();
  await field(page, 'Amount').fill('2,000');
  await button(page, 'Save').click();
  await expect(group(page, 'Balance due')).toContainText('£3,184.00');
  await expect(figure('Collected')).toContainText('£2,000.00');

  // The due date passes, and the daily job has not run.
  const [invoice] = await studio.list('invoices');
  await collectionRef(studio.id, 'invoices')
    .doc(invoice.id)
    .update({ dueAt: day(-3), ...touched() });
  await expect(group(page, 'Summary')).toContainText(/Overdue.*3 days late/);
  await openTab(page, 'Management');
  await button(page, /^1–30 days late.*£3,184\.00/).click();
  await button(page, /^Overdue · INV-0001/).click();
  await expect(button(page, 'Remind')).toBeVisible();

  await button(page, 'Record payment').click();
  await button(page, 'Save').click();
  await expect(group(page, 'Summary')).toContainText('Paid');
  await expect(figure('Collected')).toContainText('£5,184.00');
  await figure('Collected').click();
  await expect(button(page, /^Payment · INV-0001/)).toHaveCount(2);
});

test('an owner sets up billing, writes and edits an invoice, credits it and exports it @phone', async ({
  page,
  studio,
}) => {
  await signIn(page, studio.owner, studio.path('management'));
  await button(page, 'New invoice').click();
  await button(page, /^Write the lines yourself/).click();
  await field(page, 'Description').fill('Feasibility visit');
  await field(page, 'Quantity').fill('2.5');
  await field(page, 'Price').fill('56');
  await field(page, 'Tax %').fill('9.975');
  await expect(group(page, 'Tax at 9.975%')).toContainText('£13.97');
  await field(page, 'Tax %').fill('0');
  await button(page, 'Save draft').click();

  await button(page, 'Add billing details').click();
  await field(page, 'Bank details').fill('IBAN GB00 TEST 0000');
  await field(page, 'First invoice number').fill('23');
  await field(page, 'Tax rate (%)').fill('9.975');
  await button(page, 'Save').click();
  await button(page, 'Add 9.975% tax').click();
  await expect(group(page, 'Summary')).toContainText('£153.97');
  await button(page, 'Edit').click();
  await field(page, 'Client').fill('Zoë Brontë');
  await button(page, 'Save draft').click();
  await button(page, 'Issue invoice').click();
  await button(page, 'Issue').click();
  await expect(heading(page, 'Invoice INV-0023')).toBeVisible();
  await expect(group(page, 'Tax at 9.975%')).toContainText('£13.97');

  await button(page, /^Correct with a credit note/).click();
  await field(page, 'Reason').fill('A shorter visit');
  await field(page, 'Feasibility visit').fill('40');
  await button(page, 'Issue credit note').click();
  await expect(heading(page, 'Credit note CN-0001')).toBeVisible();
  await button(page, 'Back').click();
  await expect(group(page, 'Balance due')).toContainText('£109.98');
  await button(page, 'Back').click();

  await expect(button(page, /^Revenue/)).toContainText('£100.00');
  await openView(page, 'Finance');
  await expect(button(page, /^Issued · INV-0023/)).toContainText('£153.97');
  await button(page, 'Billing and rates').click();
  expect(String(await download(page, 'Invoices as CSV'))).toMatch(/CN-0001.*Zoë Brontë.*"-3\.99"/);
});

test('a member logs and corrects hours until they are invoiced, and sees no money @phone', async ({
  page,
  studio,
}) => {
  const { project } = await addBooks(studio);
  await signIn(page, studio.member, studio.path('hours'));
  await logTime(page, '90');
  await expect(text(page, /at most 24 hours/)).toBeVisible();
  await field(page, 'Time').fill('90m');
  await button(page, 'Save').click();
  await button(page, /Canal Loft.*1:30/).click();
  await field(page, 'Time').fill('0:50');
  await button(page, 'Save').click();
  await expect(group(page, 'My week')).toContainText('0:50 billable');

  const { targetId } = await studio.owner.act('invoice.draft', {
    from: 'hours',
    projectId: project.id,
  });
  await button(page, /^Invoiced/).click();
  await expect(text(page, /so they are locked/)).toBeVisible();
  await expect(button(page, /Save|Open the invoice/)).toHaveCount(0);

  await page.goto(studio.path(`projects/${project.id}`));
  await expect(button(page, 'Log time')).toBeVisible();
  await expect(text(page, /Earned|Billed|Fee by phase/)).toHaveCount(0);

  for (const route of [`invoices/${targetId}`, `fees/${project.id}`, 'billing/rates']) {
    await page.goto(studio.path(`management/${route}`));
    await expect(text(page, 'This is for studio owners.')).toBeVisible();
    await expect(page.getByText('£')).toHaveCount(0);
  }
});
