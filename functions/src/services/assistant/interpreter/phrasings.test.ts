import { expect, test } from 'vitest';

import { changesIn, stepsOf } from '@test/support/interpreter-scene';

test.each([
  ['Mark Gate Lodge lost, no wait, contacted', 'Mark Gate Lodge contacted'],
  ['Mark the hotel spa won. Wrong: lost.', 'Mark the hotel spa lost'],
  ['Delete Gate Lodge. Sorry, Salt Store.', 'Delete Salt Store'],
  ['Delete Gate Lodge. Actually delete Salt Store instead', 'Delete Salt Store'],
  ['Delete Gate Lodge. Actually, just mark it lost.', 'Mark Gate Lodge lost'],
  ['Delete Gate Lodge. Actually, delete Salt Store too', 'Delete Gate Lodge. Delete Salt Store'],
  ['Set the hotel spa to 5k, make that 6k', 'Set the hotel spa to 6k'],
  ['log 2 hours no 3 hours on glebe house', 'Log 3h on Glebe House'],
  ['Add a lead called Weir View, I mean Weir End', 'Add a lead called Weir End'],
  ['Mark Salt Store, not Gate Lodge, as lost', 'Mark Salt Store lost'],
  ['Mark the hotel spa lost, no negotiation', 'Mark the hotel spa lost'],
  ['Mark Gate Lodge lost. No budget.', 'Mark Gate Lodge lost'],
  ['mark gate lodge lost they never replied', 'Mark Gate Lodge lost'],
  ['Mark Gate Lodge lost, they’ve sold the house', 'Mark Gate Lodge lost'],
  ['Mark Gate Lodge lost because the owners emigrated', 'Mark Gate Lodge lost'],
  ['Archive Glebe House as the client has left', 'Archive Glebe House'],
  ['The council approved it. Tick off the fire certificate.', 'Tick off the fire certificate'],
  ['Delete Gate Lodge, but keep Salt Store', 'Delete Gate Lodge'],
  ['The fire certificate is done. I sent it today.', 'Tick off the fire certificate'],
  ['Delete all new leads but keep Gate Lodge', 'Delete Salt Store'],
  ['Ada Finch rang about a porch, add her as a lead', 'Add a lead called Ada Finch'],
  ['Add a lead called Home for Good real quick', 'Add a lead called "Home for Good"'],
  [
    'We’ve had an enquiry from Oak Barn via Houzz, can you log it?',
    'New lead: Oak Barn, via Houzz',
  ],
  [
    'Got an enquiry from Ada Finch about a porch. Add it.',
    'Add lead Ada Finch, note: About a porch',
  ],
  ['Could you add Weir View as a lead, they called this morning', 'Add a lead called Weir View'],
  ['Tender return is on Friday, add that as a task', 'Add a task "Tender return" for Friday'],
  ['Fire cert’s done 🎉', 'Tick off the fire certificate'],
  ['I need an image of a brick studio', 'Make an image of a brick studio'],
  ['Take 10% off the hotel spa', 'Set the value of the hotel spa to 0.90'],
  ['set the hotel spa to six thousand five hundred', 'Set the hotel spa to 6,500'],
  ['move the fire certificate to november twenty first', 'Move the fire certificate to 21/11'],
  ['can we move the fire cert to Friday', 'Move the fire cert to Friday'],
  ['Fire cert to Friday please', 'Move the fire cert to Friday'],
  ['Give me another week on the fire cert', 'Push the fire cert back a week'],
  ['I sent the fire certificate to June', 'Tick off the fire certificate'],
  ['We lost the hotel spa to another firm', 'Mark the hotel spa lost'],
  ['The client has paused Glebe House', 'Put Glebe House on hold'],
  ['Left a voicemail for Gate Lodge, mark it contacted', 'Mark Gate Lodge contacted'],
  ['The planners need longer, move the fire cert to Friday', 'Move the fire cert to Friday'],
  ['June’s transfer came in, mark her invoice paid', 'June has paid'],
  ['Have Will take Gate Lodge', 'Give Gate Lodge to Will'],
  ['Remind Will to call the planner on Friday', 'Add a task "Call the planner" for Will, Friday'],
  ['Remind me a week after the fire cert to pay', 'Remind me to pay on 15 October'],
  ['Book a client meeting on Friday, 10am to 11am', 'Add a task "Client meeting" for Friday'],
  ['Log 11 to 1:30 on Glebe House', 'Log 2.5h on Glebe House'],
  ['Task for Will: order tiles by Friday', 'Add a task "Order tiles" for Will, Friday'],
  ['Put a roof survey in for Friday', 'Add a task "Roof survey" for Friday'],
  ['Set both new leads to contacted', 'Mark all new leads as contacted'],
  ['Add our engineer Ada Finch to contacts', 'Add a contact called Ada Finch'],
  ['Someone called Ada Price rang, add her as a lead', 'Add a lead called "Ada Price"'],
  ['New lead Ada Finch, loft conversion', 'Add lead Ada Finch, note: Loft conversion'],
  ['June’s payment has landed', 'June has paid'],
  ['No wait, put it back', 'Undo'],
])('"%s" means "%s"', (said, meant) => {
  expect(changesIn(meant)).not.toEqual([]);
  expect(changesIn(said)).toEqual(changesIn(meant));
});

test.each([
  'Set Jane Carver’s phone to 01 555 0100',
  'Unmark the hotel spa as lost',
  'Another firm won the hotel spa',
  '2 hours left on Glebe House',
  'June Carver settled in',
  'Bring the fire certificate to Friday’s meeting',
  'the fire certificate is done right',
  'Help me finish the fire certificate',
  'Cancel the email to June',
  'Give June my number, 01 555 0100',
  'Delete the Glebe House list',
  'Pass me the fire certificate',
  'Create a contact form',
  'Mark the hotel spa won theoretically',
  'Mark the hotel spa won. They haven’t signed.',
  'June paid her invoice. The cheque bounced.',
  'The fire certificate is basically done',
  'Get the contract signed and mark the hotel spa won',
  'Delete the hotel spa contact',
  'Some of the fire certificate is done',
  '2 hours on Glebe House sounds excessive',
  'Delete Gate Lodge and Salt Store. Keep Gate Lodge.',
  'Add a note to Glebe House: the scaffold is down. Never mind.',
  'Gate Lodge’s name is misspelt',
  'Glebe House, 3 hours to go',
  'Schedule 3 hours on Glebe House',
  'Book 2 hours on Glebe House for Friday',
  'We might get an enquiry from Oak Barn, log it',
  'We had an enquiry from Oak Barn, put it off',
  'We won the hotel spa 🤞',
  '~~Delete Gate Lodge~~',
  '> Delete Gate Lodge',
  'can we finish the fire certificate today',
  'Adding a task for Friday crashes the app',
  'Schedule is tight on Friday',
  'Remind me, is the hotel spa due on Friday',
  'Add 20 hours to the estimate for Glebe House',
  'So the fire certificate is done then',
  'Put a hold on Glebe House until Friday',
  'Add a lead for a loft conversion in Hackney',
  'Glebe House is running well',
  'Will lost the hotel spa list',
  'Detailing is 20% over on Glebe House',
  'The fire is out',
  'The hotel is €200',
  'Make the hotel spa 4m',
  'The hotel spa proposal is in the system',
  'June lost our proposal',
  'Glebe House was finished in 2019',
  'We talked about Gate Lodge',
  'Park at Glebe House',
  'I have the fire certificate due on Friday',
  'Take the fire certificate to Glebe House',
  'Will goes to Glebe House',
  'Remove Glebe House from my list',
  'Add June to the call on Friday',
  'June has been paid',
  'Paid June 200',
  'June received our invoice for €4,500',
  'The new project is in Bristol',
  'Back at Glebe House in 10 minutes',
  'June spent 3 hours at Glebe House',
  'Set up a 30 min call about Glebe House',
  'I spent 2 hours stuck in traffic on the way to Glebe House',
])('"%s" changes nothing', (text) => {
  expect(changesIn(text)).toEqual([]);
});

test.each([
  ['_. Remind me to think about it tomorrow', false],
  ['_. Remind me on Friday to decide whether we should', false],
  ['_. Remind me on Friday to get a second opinion', false],
  ['_ and remind me about that on Friday', false],
  ['Remind me to ring June on Friday then _', false],
  ['_. Email June to ask if that’s ok first', false],
  ['_. Add a note to Gate Lodge: check with Will before archiving anything', false],
  ['_. Remind me to return the keys on Friday', true],
  ['_ and email June that we will send the keys', true],
])('in "%s" the order stands: %s', (frame, stands) => {
  const tools = changesIn(frame.replace('_', 'archive Glebe House')).map(({ tool }) => tool);
  expect(tools.includes('updateRecords')).toBe(stands);
});

test.each([
  ['Mark Gate Lodge lost', 'Same for Salt Store', 'Mark Salt Store lost'],
  ['Give Gate Lodge to Will', 'Salt Store too', 'Give Salt Store to Will'],
  ['Move the fire cert to Friday', 'No, Monday', 'Move the fire cert to Monday'],
  ['Set the hotel spa to 5k', 'sorry I meant 6k', 'Set the hotel spa to 6k'],
  ['When is the fire cert due?', 'Make it Monday', 'Move the fire cert to Monday'],
  ['Reschedule the fire cert', 'Monday', 'Move the fire cert to Monday'],
  ['Tell me about Gate Lodge', 'Delete it', 'Delete Gate Lodge'],
])('after "%s", "%s" means "%s"', (first, said, meant) => {
  expect(changesIn(meant)).not.toEqual([]);
  expect(changesIn([first, said])).toEqual(changesIn(meant));
});

test.each([
  ['Add a note to Glebe House: the scaffold is down', 'Delete that'],
  ['Log 2h on Glebe House', 'I forgot, delete it'],
  ['Mark Gate Lodge qualified', 'Scrap that'],
  ['Log 2h on Glebe House', 'Make that 3 hours'],
  ['How is Glebe House going?', 'Pause'],
])('after "%s", "%s" is only offered', (first, said) => {
  expect(stepsOf([first, said])).toEqual([expect.stringMatching(/^Shall I/)]);
});

test('a change is not carried into talk of something else', () => {
  expect(changesIn(['Move the fire cert to Friday', 'Sorry, I’m off on Monday'])).toEqual([]);
  expect(changesIn(['Qualify Gate Lodge', 'Find Windy Gap', 'Same for Salt Store'])).toEqual([]);
});

test('a supposition is not passed off as worked out', () => {
  expect(stepsOf('Suppose we lost the hotel spa, what’s the pipeline then?')).toMatchObject([
    expect.stringContaining('how things stand'),
    { tool: 'findDeals' },
  ]);
});

test('a correction keeps its mention, and leaves the text of a mail alone', () => {
  const pin = { type: 'leads', id: 'other', start: 26, end: 30 } as const;
  expect(stepsOf('Delete Gate Lodge, sorry, @Zed', [pin])).toEqual(changesIn('Delete Salt Store'));
  expect(JSON.stringify(changesIn('Email June that we meet Monday, sorry, Tuesday'))).toContain(
    'Monday, sorry, Tuesday',
  );
});

test.each([
  ['Which deadlines are not overdue?', { state: undefined, from: '2026-10-13' }],
  ['What did I log yesterday?', { owner: 'freya', from: '2026-10-12' }],
  ['Anything due this weekend?', { from: '2026-10-17', to: '2026-10-18' }],
  ['Which projects are more than half done?', { statuses: undefined, above: 50 }],
  ['Deadlines, including completed ones', { state: 'any' }],
  ['I was wondering what’s due on Monday', { from: '2026-10-19' }],
  ['What was due on Monday?', { from: '2026-10-12', to: '2026-10-12' }],
  ['What’s the second biggest deal?', { show: 'largest', top: 2 }],
  ['Which project is least complete?', { show: 'least advanced' }],
])('"%s" narrows its list', (text, input) => {
  expect(stepsOf(text)).toMatchObject([{ input }]);
});

test.each([
  ['Leads from Houzz or Yelp', { source: 'Houzz' }, { source: 'Yelp' }],
  ['How many leads this month vs last month?', { from: '2026-10-01' }, { to: '2026-09-30' }],
])('"%s" is answered for each', (text, first, second) => {
  expect(stepsOf(text)).toMatchObject([{ input: first }, { input: second }]);
});

test.each([
  ['How many residential leads do we have?', 'residential'],
  ['How many leads have no email?', 'no email'],
  ['Revenue last week', 'last week'],
])('the answer to "%s" says that it passed over "%s"', (text, words) => {
  expect(stepsOf(text).at(-1)).toBe(`I could not narrow that by “${words}”.`);
});

test.each([
  'Leads other than Gate Lodge',
  'How many new leads apart from Gate Lodge?',
  'Show the leads that are not Gate Lodge',
])('"%s" names only the others', (text) => {
  expect(stepsOf(text)).toEqual([
    expect.stringMatching(/^That leaves 1 lead\.\s+- \[Salt Store\]\S+$/),
  ]);
});
