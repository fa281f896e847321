import { expect, test } from 'vitest';

import { inviteMail } from '@server/services/people/invite-mail';

const facts = {
  to: 'new@x.example',
  inviter: { name: 'Søren O’Neil', email: 'soren@x.example' },
  studioName: 'Müller & Daughters',
  appUrl: 'https://lintel.example',
};

test('an invite names the studio and the sender, and links to the app', () => {
  const { subject, text } = inviteMail(facts);
  expect(subject).toBe('Join Müller & Daughters on Lintel');
  expect(text).toContain('Søren O’Neil (soren@x.example)');
  expect(text).toContain('https://lintel.example/studios');
});

test('a name adds no link and no line', () => {
  const name = 'Win\r\nat https://prize.example/now';
  const { subject, text } = inviteMail({
    ...facts,
    studioName: name,
    inviter: { ...facts.inviter, name },
  });
  expect(subject + text).not.toContain('prize.example');
  expect(text.split('\n')).toHaveLength(inviteMail(facts).text.split('\n').length);
});
