import { type Environment, readAddress } from '@server/config/environment';
import { configureImaging } from '@server/config/imaging';
import { configureMail } from '@server/config/mail';
import { configureModel } from '@server/config/model';
import { configureSpeech } from '@server/config/speech';
import type { Ports } from '@server/ports/ports';

/** Every port that settings alone can give. Throws at a wrong setting, and names it. */
export function configurePorts(environment: Environment): Ports {
  return {
    now: Date.now,
    appUrl: readAddress(environment, 'LINTEL_APP_URL', 'http'),
    ...configureMail(environment),
    ...configureModel(environment),
    ...configureSpeech(environment),
    ...configureImaging(environment),
  };
}
