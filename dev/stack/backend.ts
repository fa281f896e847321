import { once } from 'node:events';
import { join } from 'node:path';

import { createFileServer } from '@dev/files/file-server';
import { createMailInbox } from '@dev/inbox/mail-inbox';
import { type EmulatorOptions, startEmulators } from '@dev/stack/emulators';
import { connectAdmin, enterLocalEnvironment } from '@dev/stack/local-environment';

/** Everything behind the app: emulators, mail inbox and file server. The last two end with this process. */
export async function startBackend(options: EmulatorOptions) {
  const { folder, host, ports } = options;
  const mediaDir = join(folder, 'media');
  enterLocalEnvironment(ports, mediaDir);
  connectAdmin();

  const inbox = createMailInbox();
  const servers = [
    inbox.smtp.listen(ports.smtp, '127.0.0.1'),
    inbox.web.listen(ports.inbox, host),
    createFileServer(mediaDir).listen(ports.files, host),
  ];
  await Promise.all(servers.map((server) => once(server, 'listening')));

  return startEmulators(options);
}
