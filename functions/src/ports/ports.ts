import type { ImagingPorts } from '@server/ports/imaging';
import type { MailPorts } from '@server/ports/mail';
import type { MediaFiles } from '@server/ports/media-files';
import type { ModelPorts } from '@server/ports/model';
import type { PushSender } from '@server/ports/push-sender';
import type { SpeechPorts } from '@server/ports/speech';

/** Everything outside Firebase that the server uses. A port that is absent is not set up. */
export type Ports = MailPorts &
  ModelPorts &
  SpeechPorts &
  ImagingPorts & {
    now: () => number;
    /** The web app's origin, for links in mail. */
    appUrl?: string;
    media?: MediaFiles;
    push?: PushSender;
  };
