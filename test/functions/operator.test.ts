import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { PROJECT_ID } from '@dev/ports';
import { createStudio } from '@test/support/studio';

import { describeStudiosOf, grantCredits, setMailAllowed } from '../../scripts/operator-tasks';

function runOperator(args, project = PROJECT_ID) {
  return promisify(execFile)(process.execPath, ['--import=tsx', 'scripts/operator.ts', ...args], {
    env: { ...process.env, GOOGLE_CLOUD_PROJECT: project },
  });
}

test('the operator grants credits once for each reference, and the owners are told', async () => {
  const { id, owner, reload, list } = await createStudio();
  expect((await runOperator(['grant', id, '250', 'order-7'])).stdout).toContain('350 credits');
  expect(await grantCredits(id, 250, 'order-7')).toContain('Already granted');

  expect((await reload()).creditBalance).toBe(350);
  expect((await list('creditEntries')).reduce((sum, { delta }) => sum + delta, 0)).toBe(350);
  expect(await list('notifications')).toMatchObject([
    { userId: owner.id, title: '250 credits added' },
  ]);
});

test("the operator finds a user's studios and allows their mail", async () => {
  const { id, owner } = await createStudio();
  await setMailAllowed(id, true);
  expect(await describeStudiosOf(owner.email)).toBe(
    `${id} · "Hart Architects" · 2 members · 100 credits · mail allowed`,
  );
  await expect(setMailAllowed('nowhere', true)).rejects.toThrow('no studio');
});

test('the script refuses a bad amount, and has no default project', async () => {
  await Promise.all([
    expect(runOperator(['grant', 'any', '1.5'])).rejects.toThrow('whole number of credits'),
    expect(runOperator(['show', 'any'], '')).rejects.toThrow('Set GOOGLE_CLOUD_PROJECT'),
  ]);
});
