import fc from 'fast-check';
import { expect, test } from 'vitest';

import { plainText, revealedPart, spokenText, titleFrom } from '@domain/rules/message-text';
import { titleField } from '@domain/schemas/fields';

const REPLY = 'You have **2 new leads**:\n\n- [Loft \\[B\\]](/s/a/crm/leads/1) · New\n- 5\\* Hotel';

test('plain text keeps the words and drops the marks', () => {
  expect(plainText(REPLY)).toBe('You have 2 new leads:\nLoft [B] · New\n5* Hotel');
});

test('speech pauses between lines, and leaves the end of a long reply to the screen', () => {
  expect(spokenText(REPLY)).toBe('You have 2 new leads: Loft [B], New. 5* Hotel.');
  expect(spokenText('word '.repeat(500))).toMatch(/^.{800,900} The rest is on your screen\.$/);
});

test('a title comes from the words, or else from the files', () => {
  expect(titleFrom({ text: 'how is\n@Mill House going?', attachments: [] })).toBe(
    'How is Mill House going?',
  );
  expect(titleFrom({ text: '', attachments: [{ name: 'plan.pdf' }] })).toBe('Plan.pdf');
});

test('any message gives a title that can be stored', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', size: 'large' }), (text) => {
      const title = titleFrom({ text, attachments: [] });
      expect(titleField.parse(title)).toBe(title.toWellFormed());
    }),
  );
});

test('no mark or address shows at any point of a reveal', () => {
  const reply = 'See **the two** at [Mill House](/s/a/projects/1) today';
  const steps = new Set([...reply].map((_, length) => revealedPart(reply, length)));
  expect([...steps]).toEqual([
    'See',
    'See **the**',
    'See **the two**',
    'See **the two** at',
    'See **the two** at Mill',
    'See **the two** at [Mill House](/s/a/projects/1)',
    reply,
  ]);
  expect(revealedPart('At [Mill House](/s/a/pro', 99)).toBe('At Mill House');
});
