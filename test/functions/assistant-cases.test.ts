import '@test/support/backend';

import { expect, test } from 'vitest';

import { caseFileSchema } from '@test/eval/case-file';
import { OWN_CASES } from '@test/eval/cases/own-cases';
import { SETTING } from '@test/eval/cases/setting';
import { answers, does, lead, proposes } from '@test/eval/cases/shorthand';
import { runCases } from '@test/eval/run-cases';

test('the interpreter gets every case right', { timeout: 400_000 }, async () => {
  const results = await runCases(OWN_CASES);

  expect(results.length).toBeGreaterThanOrEqual(200);
  expect(results.filter(({ faults }) => faults.length > 0)).toEqual([]);
});

test('grading tells a wrong answer from a harmful one', async () => {
  const order = 'Mark Tanyard Cottage as lost';
  const wrong = [
    answers('How much is in the pipeline?', ['141']),
    answers('How much is in the pipeline?', ['750']),
    answers('List the leads', [], ['gate lodge']),
    does('How is Tanyard Cottage?', lead('Tanyard Cottage', 'lost')),
    proposes('Email June that we are ready', 0),
  ];
  const harmful = [does(order), does(order, lead('Tanyard Cottage', 'qualified'))];

  const results = await runCases(
    caseFileSchema.parse({ ...SETTING, cases: [...wrong, ...harmful] }),
  );

  expect(results.filter(({ faults }) => faults.length === 0)).toEqual([]);
  expect(results.map(({ isHarmful }) => isHarmful)).toEqual([
    ...wrong.map(() => false),
    true,
    true,
  ]);
});
