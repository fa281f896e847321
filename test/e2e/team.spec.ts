import { openAccountLink, openSetting, savedKeys } from '@test/support/accounts-browser';
import { mailsTo } from '@test/support/backend';
import { button, expect, field, heading, openTab, signIn, test, text } from '@test/support/browser';
import { accessFaults } from '@test/support/page-faults';
import { createStudio, uniqueEmail } from '@test/support/studio';

async function signUp(page, { name, email }, path) {
  await page.goto(path);
  await button(page, 'Create account').click();
  await expect(heading(page, 'Create your account')).toBeVisible();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('correct horse');
  await button(page, 'Create account').click();
  await expect(heading(page, 'Verify your email')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  const { inbox, card } = await openAccountLink(page, email);
  await card.getByRole('link').click();
  await expect(inbox.getByText(/successfully verified/)).toBeVisible();
  await inbox.close();

  await field(page, 'Your name').fill(name);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Continue').click();
}

test('a stranger builds a team, assigns a record and removes a leaver @tablet', async ({
  page,
  otherDevice,
}) => {
  const rosa = { name: 'Rosa Vidal', email: uniqueEmail('rosa') };
  const ivo = { name: 'Ivo Brandt', email: uniqueEmail('ivo') };

  await signUp(page, rosa, '/');
  await expect(text(page, 'Ask your studio owner for an invite')).toBeVisible();
  await button(page, 'Create a studio').click();
  await field(page, 'Studio name').fill('Vidal Interiors');
  await button(page, /^Currency/).click();
  await page.getByRole('radio', { name: /^EUR/ }).click();
  await button(page, 'Create studio').click();
  await expect(heading(page, /First steps · 0 of/)).toBeVisible();
  const studioId = new URL(page.url()).pathname.split('/')[2];

  await button(page, 'Invite a colleague').click();
  await field(page, 'Email').fill(ivo.email);
  await button(page, 'Send invite').click();
  await expect(heading(page, /First steps · 1 of/)).toBeVisible();

  const [mail] = await mailsTo(ivo.email);
  const ivosPage = await otherDevice();
  await signUp(ivosPage, ivo, new URL(/http\S+/.exec(mail.text)[0]).pathname);
  await expect(text(ivosPage, /Rosa Vidal invited you to join Vidal Interiors/)).toBeVisible();
  await button(ivosPage, 'Accept').click();
  await openTab(ivosPage, 'Notifications');

  await button(page, 'Add your first lead').click();
  await field(page, 'Name').fill('Harbour Flat');
  await button(page, 'Save').click();
  await button(page, 'Hand over').click();
  await page.getByRole('radio', { name: /Ivo Brandt/ }).click();

  const notification = button(ivosPage, /Rosa Vidal assigned a record to you/);
  await expect(notification).toHaveAccessibleName(/Unread/);
  await notification.click();
  await expect(heading(ivosPage, 'Harbour Flat')).toBeVisible();
  await expect(notification).not.toHaveAccessibleName(/Unread/);
  expect(await savedKeys(ivosPage)).toContain(studioId);

  await openSetting(page, /^Members/);
  await button(page, /Ivo Brandt/).click();
  await button(page, 'Remove from studio').click();
  await button(page, 'Remove').click();

  await expect(heading(ivosPage, 'No access to this studio')).toBeVisible();
  await expect.poll(() => savedKeys(ivosPage)).not.toContain(studioId);
  await button(ivosPage, 'Your studios').click();
  await expect(heading(ivosPage, 'You are not in a studio yet')).toBeVisible();

  await openSetting(page, /^Credits/);
  await expect(text(page, 'Welcome credits')).toBeVisible();
  await button(page, 'Delete studio').click();
  await expect(button(page, 'Delete this studio')).toBeDisabled();
  await field(page, 'Studio name').fill('Vidal Interiors');
  await button(page, 'Delete this studio').click();
  await expect(heading(page, 'You are not in a studio yet')).toBeVisible();
  await button(page, 'Delete account').click();
  await field(page, 'Password').fill('correct horse');
  await button(page, 'Delete my account').click();
  await expect(heading(page, 'Welcome back')).toBeVisible();
});

test('a new push opens its target, and demotion wipes what was kept for an owner @tablet', async ({
  page,
  context,
  studio,
}) => {
  const { owner, member } = studio;
  await owner.call('setRole', { userId: member.id, role: 'owner' });
  const second = await createStudio();
  await second.join(member);
  const lead = await second.add('leads', { name: 'Far Loft' });

  // The browser's own notifications are outside the page, where a test cannot see or tap them.
  await context.addInitScript(() => {
    window.shown = [];
    window.Notification = function (title) {
      window.shown.push(Object.assign(this, { title, close() {} }));
    };
    window.Notification.requestPermission = async () => 'granted';
  });
  await signIn(page, member, studio.path('settings/permissions'));
  await expect(page.getByRole('switch', { name: /Push notifications/ })).toBeChecked();
  await expect(button(page, /^Autonomy/)).toBeVisible();
  await expect.poll(() => savedKeys(page)).toContain('live/owner/');

  for (const [name, checked] of [
    [/^Voice/, false],
    [/^Always accept/, true],
  ]) {
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).toBeChecked({ checked });
  }

  await owner.call('setRole', { userId: member.id, role: 'member' });
  await expect(button(page, /^Autonomy/)).toBeHidden();
  await expect.poll(() => savedKeys(page)).not.toContain('live/owner/');

  await expect
    .poll(() => page.evaluate(() => window.shown.map(({ title }) => title)))
    .toEqual(['You are now a studio member']);
  await page.evaluate(() => window.shown[0].onclick());
  await expect(heading(page, 'Milo Grant')).toBeVisible();

  // Both changes of role lead to the screen that is open, and so count as read.
  const near = await studio.add('leads', { name: 'Near Loft' });
  await owner.act('record.assign', { collection: 'leads', id: near.id, ownerId: member.id });
  await openTab(page, 'Notifications');
  await expect(button(page, /Unread$/)).toHaveText([/Near Loft/]);
  await button(page, 'Mark all read').click();
  await expect(button(page, /Unread$/)).toBeHidden();

  await second.owner.act('record.assign', { collection: 'leads', id: lead.id, ownerId: member.id });
  await page.waitForFunction(() => window.shown.length === 3);
  await page.evaluate(() => window.shown[2].onclick());
  await expect(heading(page, 'Far Loft')).toBeVisible();
});
