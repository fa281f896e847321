import '@test/support/backend';

import { expect, test } from 'vitest';

import { ASSISTANT_COURSE } from '@/constants/academy/assistant-course';
import { caseFileSchema } from '@test/eval/case-file';
import { runCases } from '@test/eval/run-cases';

const creates = (name, has) => [{ in: name, op: 'create', has }];

const file = caseFileSchema.parse({
  today: '2027-06-09',
  timeZone: 'Europe/London',
  currency: 'GBP',
  studio: {
    members: [{ name: 'Olive Hart', role: 'owner' }],
    leads: [
      { name: 'Dune House', created: '2027-06-02' },
      { name: 'Old Dairy', created: '2027-05-11' },
      { name: 'Rope Works', created: '2027-05-20' },
    ],
    deals: [{ title: 'Chapel roof', stage: 'negotiation' }, { title: 'Pool house' }],
    projects: [{ name: 'Mill Lane Barn', phases: [{ name: 'Design Development', percent: 15 }] }],
    deadlines: [
      { title: 'Bat survey', project: 'Mill Lane Barn', dueAt: '2027-06-04' },
      { title: 'Door schedule', project: 'Mill Lane Barn', dueAt: '2027-06-15' },
    ],
  },
  cases: [
    { say: 'Brief me', replyHas: ['Bat survey', 'Door schedule'] },
    { say: 'How many leads came in this month?', replyHas: ['1'] },
    { say: ['How many leads came in this month?', 'and last month?'], replyHas: ['2'] },
    { say: 'What is due next week?', replyHas: ['Door schedule'], replyLacks: ['Bat survey'] },
    {
      say: 'Which deals are in negotiation?',
      replyHas: ['Chapel roof'],
      replyLacks: ['Pool house'],
    },
    { say: 'Add a lead called Canal Loft', changes: creates('leads', { name: 'Canal Loft' }) },
    {
      say: 'Add a deadline "Tender return" to Mill Lane for next Friday',
      changes: creates('deadlines', { title: 'Tender return', project: 'Mill Lane Barn' }),
    },
    {
      say: 'Set Design Development on Mill Lane to 60%',
      changes: [
        {
          in: 'projects',
          op: 'update',
          has: { phases: [{ name: 'Design Development', percent: 60 }] },
        },
      ],
    },
    { say: 'Log 90 minutes on Mill Lane', changes: creates('timeEntries', { minutes: 90 }) },
    { say: ['Add a lead called Canal Loft', 'Undo that'] },
  ],
});

test('the assistant understands every request that its course teaches', async () => {
  const taught = ASSISTANT_COURSE.lessons.flatMap(({ text }) => text.match(/(?<=^> ).+/gm) ?? []);
  expect(file.cases.flatMap(({ say }) => say)).toEqual(expect.arrayContaining(taught));
  expect((await runCases(file)).filter(({ faults }) => faults.length > 0)).toEqual([]);
});
