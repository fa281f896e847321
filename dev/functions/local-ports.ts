import { createDiskMedia } from '@dev/files/disk-media';
import { portsFrom } from '@dev/ports';
import { imagingStandIns } from '@dev/stand-ins/imaging/imaging-stand-ins';
import { pushStandIns } from '@dev/stand-ins/push/push-stand-ins';
import { speechStandIns } from '@dev/stand-ins/speech/speech-stand-ins';
import { createSmtpMailer } from '@server/adapters/smtp-mailer';
import type { Environment } from '@server/config/environment';
import { configureImaging } from '@server/config/imaging';
import { configureModel } from '@server/config/model';
import { configureSpeech } from '@server/config/speech';
import type { Ports } from '@server/ports/ports';

/** Stand-ins, except for each engine whose address is set. Mail always goes to the local inbox. */
export function createLocalPorts(environment: Environment): Ports {
  const ports = portsFrom(Number(environment.LINTEL_PORT));
  return {
    now: Date.now,
    appUrl: `http://localhost:${ports.app}`,
    mailer: createSmtpMailer(`smtp://127.0.0.1:${ports.smtp}`, 'studio@lintel.example'),
    allStudiosMayMail: true,
    media: createDiskMedia(String(environment.LINTEL_MEDIA_DIR)),
    ...pushStandIns(),
    ...speechStandIns(),
    ...imagingStandIns(),
    ...configureModel(environment),
    ...configureSpeech(environment),
    ...configureImaging(environment),
  };
}
