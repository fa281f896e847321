import { expect, test } from 'vitest';

import { configurePorts } from '@server/config/ports';

const MAIL = { LINTEL_SMTP_URL: 'smtps://al:p%23ss@mail.example', LINTEL_MAIL_FROM: 'a@b.example' };

test('only the ports whose addresses are set exist', () => {
  const ports = configurePorts({
    ...MAIL,
    LINTEL_DEPTH_URL: 'https://engines.example/v1/',
    LINTEL_DEPTH_MODEL: 'depth',
    LINTEL_CHAT_URL: '',
  });
  expect(Object.keys(ports)).toEqual(['now', 'appUrl', 'mailer', 'depthEngine']);
});

test.each([
  ['LINTEL_APP_URL', { LINTEL_APP_URL: 'app.example' }],
  ['LINTEL_CHAT_URL', { LINTEL_CHAT_URL: 'engines.example:8080', LINTEL_CHAT_MODEL: 'chat' }],
  ['LINTEL_CHAT_MODEL', { LINTEL_CHAT_URL: 'https://engines.example' }],
  ['LINTEL_SMTP_URL must', { ...MAIL, LINTEL_SMTP_URL: 'smtps://al:p#ss@mail.example' }],
  ['LINTEL_MAIL_FROM', { ...MAIL, LINTEL_MAIL_FROM: 'Studio <a@b.example>' }],
])('a wrong setting is named: %s', (name, environment) => {
  expect(() => configurePorts(environment)).toThrow(name);
});
