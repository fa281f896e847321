import { button, field } from '@test/support/browser';

export const thread = (page) => page.getByRole('region', { name: 'Messages' });
export const replies = (page) => page.getByRole('article', { name: 'Reply' });

export async function send(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

/** Presses a mic and keeps it down, until `page.mouse.up()`. */
export async function holdMic(page, name = 'Hold to record') {
  await button(page, name).hover();
  await page.mouse.down();
}
