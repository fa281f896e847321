import { configureImaging } from '@server/config/imaging';
import { configureMail } from '@server/config/mail';
import { configureModel } from '@server/config/model';
import { configureSpeech } from '@server/config/speech';
import { createFunctions } from '@server/create-functions';

// A deployment that has a media store or a push sender hands it in here.
export const lintel = createFunctions({
  now: Date.now,
  appUrl: process.env.LINTEL_APP_URL,
  ...configureMail(process.env),
  ...configureModel(process.env),
  ...configureSpeech(process.env),
  ...configureImaging(process.env),
});
