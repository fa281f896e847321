import { button, expect, heading, signIn, test, text } from '@test/support/browser';

test('a lesson is ticked by its video or by hand, and Continue resumes the course @phone', async ({
  page,
  studio,
}) => {
  await signIn(page, studio.member, studio.path('academy'));
  await button(page, /Photographing a room/).click();
  await button(page, 'Start course').click();

  await page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    await video.play();
    video.currentTime = video.duration - 0.5;
  });
  await expect(text(page, 'Done')).toBeVisible();
  await button(page, 'Next lesson').click();
  await expect(text(page, 'Switch the lamps off')).toBeVisible();
  await button(page, 'Mark as done').click();
  await expect(heading(page, 'Clear the room and check the shot')).toBeVisible();

  await button(page, 'Back').click();
  await expect(text(page, '2 of 4 lessons done')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Use one kind of light', checked: true }).click();
  await expect
    .poll(() => studio.list('lessonProgress'))
    .toMatchObject([
      { lessonId: 'photos-camera', done: true },
      { lessonId: 'photos-light', done: false },
    ]);

  await page.goto(studio.path('academy'));
  await expect(text(page, /Use one kind of light/)).toBeVisible();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Use one kind of light')).toBeVisible();
});
