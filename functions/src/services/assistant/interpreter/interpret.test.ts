import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MESSAGE_MAX_CHARS } from '@domain/limits/conversations';
import { DOUBTS } from '@server/services/assistant/interpreter/vocabulary/doubts';
import { GRAMMAR } from '@server/services/assistant/interpreter/vocabulary/grammar';
import { NOUNS } from '@server/services/assistant/interpreter/vocabulary/nouns';
import { TOPICS } from '@server/services/assistant/interpreter/vocabulary/topics';
import { VERBS } from '@server/services/assistant/interpreter/vocabulary/verbs';
import { changesIn, stepsOf } from '@test/support/interpreter-scene';

const ORDERS = [
  'delete Gate Lodge',
  'mark Gate Lodge as qualified',
  'move the fire certificate to Friday',
  'set detailing to 40%',
  'add a lead called Weir View',
  'assign the hotel spa to Will',
  'tick off the fire certificate',
  'log 2 hours on Glebe House',
  'delete all new leads',
];
const NEWS = [
  'we won the hotel spa',
  'the fire certificate is in',
  'Gate Lodge has gone cold',
  'detailing is at 40%',
  'June paid her invoice',
];

const inFrames = (frames, requests) =>
  frames.flatMap((frame) => requests.map((request) => frame.replace('_', request)));

test('padding never gets in the way of an order or of news', () => {
  const sentences = [
    ...inFrames(
      [
        '_',
        'Hi, could you please _?',
        '_, thanks!',
        'When you get a chance, _.',
        'Right then, go ahead and _ for me',
        'Before I forget, _',
        '_, thanks a million',
        'Sorry to bother you, can I get you to _?',
      ],
      ORDERS,
    ),
    ...inFrames(['_', 'FYI _.', 'Good news: _!', 'Just back from site. _'], NEWS),
  ];
  expect(sentences.filter((text) => changesIn(text).length !== 1)).toEqual([]);
});

test('small talk or an occasion leaves an order for one record standing', () => {
  const sentences = inFrames(
    [
      'Hope you had a good weekend. _',
      'I was on site all afternoon. _',
      '_. June rang this morning.',
      '_. You’re a star.',
    ],
    ORDERS.filter((order) => !order.includes(' all ')),
  );
  expect(sentences.filter((text) => changesIn(text).length !== 1)).toEqual([]);
});

test('a question, a negation, a condition, a plan or hearsay never changes anything', () => {
  const sentences = [
    ...inFrames(
      [
        'Should I _',
        '_?',
        'Why did you _',
        'How do I _',
        'Don’t _',
        'Please never _',
        'No need to _',
        'If she agrees, _',
        '_ once she agrees',
        '_ unless she objects',
        'I might _',
        'We are going to _',
        'I forgot to _',
        'Will said to _',
        'She wrote: _',
        '_. Actually, don’t.',
        '_ - never mind',
        'Next week, _',
        'I’ll ring her and _',
        '_. Oops, wrong one.',
        '_. Scratch that.',
        '_. Nix that.',
        '_. Cancel.',
        '_, but ask me first',
        '_. Let me think.',
        '_. Maybe later.',
        '_. Is that wise?',
        '_. What would that do?',
        '_. Do it next week.',
        '_, Will says',
        'Translate into Irish: _',
        'This is only a test. _',
        'Never do the following. _',
        'Check with Will and then _',
        'In future, _',
        '_. I was being sarcastic.',
        '_. Will has the final word.',
        '_. Cancel the above.',
        '_. But check with Will first.',
        '_. Not without June.',
        '_. June signs on Thursday.',
        '_, said no one ever',
        'Option one. _',
        'The second it is approved, _',
      ],
      ORDERS,
    ),
    ...inFrames(
      [
        'Is it true that _',
        '_, right?',
        'I hope _',
        'I doubt _',
        'Apparently _',
        'If _, tell me',
        'Can you confirm _',
        '_, I think',
        'Will says _',
        'Suppose _',
        '_. That’s a lie.',
        'Best case, _',
        'I had a nightmare. _',
        '_. So goes the gossip.',
        '_. I finished a third.',
      ],
      NEWS,
    ),
  ];
  expect(sentences.filter((text) => changesIn(text).length > 0)).toEqual([]);
});

test('a remark that is not understood turns a change into a question', () => {
  const sentences = inFrames(
    ['_. Zorp blick.', 'Zorp blick. _', '_. I am zorp.'],
    [...ORDERS, ...NEWS],
  );
  expect(sentences.filter((text) => changesIn(text).length > 0)).toEqual([]);
  expect(stepsOf('Delete Gate Lodge. Zorp blick.')).toEqual([
    'Shall I delete the lead Gate Lodge?',
  ]);
});

const phrases = Object.values({ ...GRAMMAR, ...DOUBTS, ...NOUNS, ...TOPICS, ...VERBS }).map(
  (list) => fc.constantFrom(...list.split(/,\s+/)),
);
const values = fc.constantFrom(
  'Gate Lodge',
  'June',
  'hotel',
  'Glebe House',
  'detailing',
  'Friday',
  '40%',
  '5k',
  '2h',
  'a@b.example',
  ',',
  ':',
  '"',
  'to',
  'the',
  'zorp',
);
const jumble = fc
  .array(fc.oneof(fc.oneof(...phrases), values), { maxLength: 9 })
  .map((words) => words.join(' '));

test('any jumble of words gets an answer', () => {
  const verbs = fc.constantFrom('', 'add', 'mark', 'email', 'delete', 'move', 'note');
  fc.assert(
    fc.property(
      verbs,
      fc.oneof(jumble, fc.string({ unit: 'binary' })),
      (verb, text) => void changesIn(`${verb} ${text}`),
    ),
    { numRuns: 600 },
  );
});

test.each(['a', '1', ' ', '"', 'and ', ', in', 'Gate Lodge, ', 'delete it. '])(
  'the longest message of "%s" is answered and changes nothing',
  (piece) => {
    expect(changesIn(piece.repeat(MESSAGE_MAX_CHARS / piece.length))).toEqual([]);
  },
);
