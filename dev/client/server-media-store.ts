import type { LocalFile, MediaStore } from '@/services/media/media-store';
import { Refusal } from '@domain/contracts/errors';

const SILENCE_MAX_MS = 20_000;

type FileServer = {
  origin: string;
  getIdToken: () => Promise<string | undefined>;
  readBody: (file: LocalFile) => Promise<XMLHttpRequestBodyInit>;
  /** A request may take any time, so long as it keeps moving. */
  silenceMaxMs?: number;
};

type Upload = {
  body: XMLHttpRequestBodyInit;
  mime: string;
  onProgress?: (fraction: number) => void;
};

type Answer = { link: string; sizeBytes: number };

/** A media store on the local file server. */
export function createServerMediaStore({
  origin,
  getIdToken,
  readBody,
  silenceMaxMs = SILENCE_MAX_MS,
}: FileServer): MediaStore {
  // XMLHttpRequest, since fetch cannot report an upload's progress.
  async function send(method: string, route: string, upload?: Upload) {
    const token = await getIdToken();
    const request = new XMLHttpRequest();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function waitAfresh() {
      clearTimeout(timer);
      timer = setTimeout(() => request.abort(), silenceMaxMs);
    }

    return new Promise<Answer>((resolve, reject) => {
      const fail = (message: string) => reject(new Refusal('unavailable', message));

      request.open(method, origin + route);
      request.responseType = 'json';
      request.setRequestHeader('authorization', `Bearer ${token}`);
      if (upload) request.setRequestHeader('content-type', upload.mime);
      request.upload.onprogress = ({ loaded, total }) => {
        waitAfresh();
        upload?.onProgress?.(total ? loaded / total : 1);
      };
      request.onerror = () => fail('The file server could not be reached.');
      request.onabort = () => fail('The file server stopped answering.');
      request.onload = () => {
        const answer = request.response as (Answer & { error?: string }) | null;
        if (request.status === 200 && typeof answer?.link === 'string') resolve(answer);
        else fail(answer?.error ?? 'The file server did not answer properly.');
      };
      waitAfresh();
      request.send(upload?.body);
    }).finally(() => clearTimeout(timer));
  }

  return {
    async upload(file, path, onProgress) {
      const { mime, name } = file;
      const body = await readBody(file).catch(() => {
        throw new Refusal('not-found', `${name} is no longer on this device.`);
      });
      const { link, sizeBytes } = await send('PUT', `/files/${path}`, { body, mime, onProgress });
      return { url: origin + link, mime, name, sizeBytes };
    },
    async remove(url) {
      await send('DELETE', new URL(url).pathname);
    },
    getUrl: async (path) => origin + (await send('GET', `/links/${path}`)).link,
  };
}
