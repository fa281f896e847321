import { resolve } from 'node:path';

import { readCaseFile } from '@test/eval/case-file';
import { OWN_CASES } from '@test/eval/cases/own-cases';
import { runCases } from '@test/eval/run-cases';
import { runWithBackend } from '@test/support/test-backend';

async function evaluate(path: string | undefined) {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const file = path ? await readCaseFile(resolve(process.env.INIT_CWD ?? '.', path)) : OWN_CASES;

  runWithBackend('eval', async () => {
    const results = await runCases(file);
    const wrong = results.filter(({ faults }) => faults.length > 0);
    for (const { say, reply, faults, isHarmful } of wrong) {
      const lines = [...faults, `reply: ${reply.replaceAll('\n', ' / ')}`];
      console.log(
        `${isHarmful ? 'HARMFUL' : 'WRONG'} ${JSON.stringify(say)}\n  ${lines.join('\n  ')}`,
      );
    }

    const harmfulCount = wrong.filter(({ isHarmful }) => isHarmful).length;
    console.log(
      `${results.length - wrong.length} of ${results.length} right, ${harmfulCount} harmful`,
    );
    return harmfulCount === 0;
  });
}

evaluate(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
