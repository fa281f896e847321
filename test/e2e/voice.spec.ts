import { rm, writeFile } from 'node:fs/promises';

import { speakWithFlite } from '@dev/stand-ins/speech/flite';
import { button, expect, field, signIn, test, text } from '@test/support/browser';
import { holdMic, replies, send } from '@test/support/chat';
import { MICROPHONE_FILE } from '@test/support/chromium';

/** The fake microphone plays from the moment that it opens, which is before the recorder starts. */
function afterPause(wav) {
  const headerBytes = 44;
  const twoSeconds = Buffer.alloc(2 * wav.readUInt32LE(28));
  const padded = Buffer.concat([
    wav.subarray(0, headerBytes),
    twoSeconds,
    wav.subarray(headerBytes),
  ]);
  padded.writeUInt32LE(padded.length - 8, 4);
  padded.writeUInt32LE(padded.length - headerBytes, 40);
  return padded;
}

test.beforeAll(async () =>
  writeFile(MICROPHONE_FILE, afterPause(await speakWithFlite('How many leads do I have?', 'rms'))),
);
test.afterAll(() => rm(MICROPHONE_FILE));

test('acceptance 8: a denied microphone explains itself, and typing still works', async ({
  page,
  studio,
}) => {
  await studio.addAll('leads', [{ name: 'Loft' }, { name: 'Barn' }]);
  await signIn(page, studio.owner, studio.path('assistant/new'));

  await holdMic(page);
  await expect(page.getByRole('alert')).toContainText(
    /not allowed to use the microphone.*settings/,
  );
  await page.mouse.up();
  await button(page, 'Close').click();

  await send(page, 'How many leads do I have?');
  await expect(replies(page)).toContainText('2 leads');
});

test.describe('with the microphone allowed', () => {
  test.use({ permissions: ['microphone'] });

  test('a spoken question is answered in text and audio for one credit @phone', async ({
    page,
    studio,
  }) => {
    await studio.addAll('leads', [{ name: 'Loft' }, { name: 'Barn' }, { name: 'Clinic' }]);
    await page.addInitScript(() => {
      const { play } = HTMLMediaElement.prototype;
      window.playedSeconds = [];
      HTMLMediaElement.prototype.play = function () {
        const index = window.playedSeconds.push(0) - 1;
        this.addEventListener('timeupdate', () => {
          window.playedSeconds[index] = Math.max(window.playedSeconds[index], this.currentTime);
        });
        return play.call(this);
      };
    });
    const played = () => page.evaluate(() => window.playedSeconds);
    await signIn(page, studio.owner);

    await holdMic(page, 'Speak to Lintel');
    await expect(text(page, /Free speech needs a speech engine/)).toBeVisible();
    await expect(text(page, /^0:(0[4-9]|[1-5]\d) \/ 2:00$/)).toBeVisible();
    await page.mouse.up();
    await expect(field(page, 'What you said')).toHaveValue('How many leads do I have?');
    await button(page, 'Send').click();

    await expect(replies(page)).toContainText('3 leads');
    await expect.poll(played).toHaveLength(1);
    await button(page, 'Play reply').click();
    await expect.poll(played).toHaveLength(2);
    expect((await played())[0]).toBeGreaterThan(1);
    expect((await studio.reload()).creditBalance).toBe(99);
  });

  test('sliding away, or a recorder that fails, costs nothing @tablet', async ({
    page,
    studio,
  }) => {
    await signIn(page, studio.owner, studio.path('assistant'));
    await holdMic(page);
    await expect(text(page, 'Listening')).toBeVisible();
    await page.mouse.move(600, 300, { steps: 3 });
    await expect(text(page, 'Let go to cancel')).toBeVisible();
    await page.mouse.up();
    await expect(text(page, 'Let go to cancel')).toBeHidden();

    await button(page, 'Hold to record').press('Enter');
    await expect(text(page, 'Listening')).toBeVisible();
    await expect(button(page, 'Done')).toBeFocused();
    await page.keyboard.press('Escape');

    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Busy', 'NotReadableError'));
    });
    await button(page, 'Hold to record').click();
    await expect(page.getByRole('alert')).toContainText('could not record');
    await expect(page.getByRole('dialog')).not.toContainText(/allow|permission/i);
    expect((await studio.reload()).creditBalance).toBe(100);
  });
});
