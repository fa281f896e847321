import { collectionRef } from '@server/services/store/records';
import {
  button,
  expect,
  field,
  NETWORK_ERRORS,
  openTab,
  signIn,
  test,
  text,
} from '@test/support/browser';
import { VIEWPORTS } from '@test/support/chromium';

const PORTRAIT = { width: VIEWPORTS.tablet.height, height: VIEWPORTS.tablet.width };
const ZOE = { name: 'Zoë Vidal', email: 'zoe@vidal.example', phone: '0117 496 0100' };

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const openList = (page, name) => page.getByRole('tab', { name }).click();

test('acceptance 10: offline, a toast blocks saving a contact and the data stays visible', async ({
  page,
  context,
  studio,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERRORS);
  const { id } = await studio.add('contacts', ZOE);
  await signIn(page, studio.owner, studio.path('crm/contacts'));
  await expect(button(page, /Zoë Vidal/)).toBeVisible();

  await context.setOffline(true);
  await button(page, /Zoë Vidal/).click();
  await expect(text(page, ZOE.phone)).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Company').fill('Vidal SA');
  await button(page, 'Save').click();
  await expect(text(page, /Changes cannot be saved until you reconnect/)).toBeVisible();
  await expect(field(page, 'Company')).toHaveValue('Vidal SA');
  expect((await studio.get('contacts', id)).company).toBe('');

  await button(page, 'Dismiss').click();
  await context.setOffline(false);
  await expect(text(page, /offline/i)).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(text(page, 'Vidal SA')).toBeVisible();
  expect(await studio.list('contacts')).toMatchObject([{ company: 'Vidal SA' }]);
});

test('a lead becomes a won deal through a rotation, and deleting its contact unlinks it @tablet', async ({
  page,
  studio,
}) => {
  await studio.addAll('leads', [{ name: 'Søren’s boathouse' }, { name: 'Canal Loft' }]);
  await signIn(page, studio.owner, studio.path('crm'));
  const list = page.getByRole('region', { name: 'List' });
  await field(page, 'Search leads').fill('soren');
  await button(list, /boathouse/).click();
  await button(page, 'Convert').click();
  await field(page, 'Contact name').fill('Søren Holm');

  await page.setViewportSize(PORTRAIT);
  await expect(list).toBeHidden();
  await field(page, 'Value').fill('12.500,50');
  await page.setViewportSize(VIEWPORTS.tablet);
  await expect(button(list, /boathouse/)).toHaveAttribute('aria-current', 'true');
  await expect(button(list, /Canal Loft/)).toBeHidden();
  await expect(field(page, 'Contact name')).toHaveValue('Søren Holm');

  await button(page, 'Convert lead').click();
  await button(page, /^Proposal/).click();
  await radio(page, 'Won').click();
  await expect(button(page, 'Create project')).toBeVisible();
  await expect(list.getByRole('checkbox', { name: 'Won · 1 £12,500.50' })).toBeVisible();

  await openList(page, 'Contacts');
  await button(list, /Søren Holm/).click();
  await button(page, 'Delete contact').click();
  await expect(text(page, /1 deal: Søren’s boathouse/)).toBeVisible();
  await button(page, 'Delete').click();
  await expect(text(page, /No contacts yet/)).toBeVisible();
  expect(await studio.list('deals')).toMatchObject([
    { contactId: null, value: 1_250_050, stage: 'won' },
  ]);
});

test('colleagues suggest, approve for good, hand over and take over @phone', async ({
  page,
  otherDevice,
  studio,
}) => {
  const [{ id }] = await studio.addAll('contacts', [ZOE, { name: 'Al Berg' }]);
  const milo = await otherDevice();
  const path = studio.path(`crm/contacts/${id}`);
  await Promise.all([signIn(page, studio.owner, path), signIn(milo, studio.member, path)]);
  async function editCompany(device, company, saveLabel) {
    await button(device, 'Edit').press('Enter');
    await field(device, 'Company').fill(company);
    await button(device, saveLabel).click();
  }

  await editCompany(milo, 'Vidal SA', 'Suggest change');
  await expect(text(milo, 'Waiting for Olive Hart')).toBeVisible();
  await button(page, "Always accept colleagues' edits").click();
  await editCompany(milo, 'Vidal & Roy', 'Save');
  await expect(text(page, 'Vidal & Roy')).toBeVisible();

  await button(page, 'Hand over').click();
  await radio(page, /Milo Grant/).click();
  await expect(text(milo, 'Milo Grant (you)')).toBeVisible();
  await editCompany(page, 'Vidal Group', 'Take over and save');
  await expect(text(page, 'Olive Hart (you)')).toBeVisible();
  await expect(text(milo, 'Vidal Group')).toBeVisible();

  await openTab(page, 'CRM');
  await openList(page, 'Contacts');
  await button(page, 'Import, export and hand over').press('Enter');
  await button(page, /^Hand over records/).click();
  await page.getByRole('checkbox', { name: 'All 2' }).click();
  await button(page, 'Hand over 2 records').click();
  await radio(page, /Milo Grant/).click();
  await expect(text(page, '2 records handed over')).toBeVisible();
  expect(await studio.list('contacts')).toMatchObject(Array(2).fill({ ownerId: studio.member.id }));
});

test('a refused save keeps what was typed and leaves the record as it was @phone', async ({
  page,
  studio,
}) => {
  const { id } = await studio.add('deals', { title: 'Roof', value: 90_000 });
  await signIn(page, studio.owner, studio.path(`crm/deals/${id}/edit`));
  await field(page, 'Value').fill('about 900');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter an amount, such as 12,500.50')).toBeVisible();

  // The record changes hands out of the device's sight, which listens only for later times.
  await collectionRef(studio.id, 'deals')
    .doc(id)
    .update({ ownerId: studio.member.id, updatedAt: new Date(0) });
  await field(page, 'Value').fill('1,200');
  await button(page, 'Save').click();
  await expect(text(page, /You do not have permission/)).toBeVisible();
  await expect(field(page, 'Value')).toHaveValue('1,200');

  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(text(page, '£900.00')).toBeVisible();
});
