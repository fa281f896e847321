import type { LocalFile, MediaStore } from '@/services/media/media-store';
import { Refusal } from '@domain/contracts/errors';

const REQUEST_TIMEOUT_MS = 60_000;

type FileServer = {
  origin: string;
  getIdToken: () => Promise<string | undefined>;
  readBody: (file: LocalFile) => Promise<XMLHttpRequestBodyInit>;
};

type Upload = {
  body: XMLHttpRequestBodyInit;
  mime: string;
  onProgress?: (fraction: number) => void;
};

/** A media store on the local file server. */
export function createServerMediaStore({ origin, getIdToken, readBody }: FileServer): MediaStore {
  // XMLHttpRequest, since fetch cannot report an upload's progress.
  async function send(method: string, route: string, upload?: Upload) {
    const token = await getIdToken();
    return new Promise<string>((resolve, reject) => {
      const request = new XMLHttpRequest();
      const fail = (message: string) => reject(new Refusal('unavailable', message));

      request.open(method, origin + route);
      request.timeout = REQUEST_TIMEOUT_MS;
      request.responseType = 'json';
      request.setRequestHeader('authorization', `Bearer ${token}`);
      if (upload) request.setRequestHeader('content-type', upload.mime);
      request.upload.onprogress = ({ loaded, total }) =>
        upload?.onProgress?.(total ? loaded / total : 1);
      request.onerror = request.ontimeout = () => fail('The file server could not be reached.');
      request.onload = () => {
        const answer = request.response as { link?: string; error?: string } | null;
        if (request.status === 200 && answer?.link !== undefined) resolve(origin + answer.link);
        else fail(answer?.error ?? 'The file server did not answer properly.');
      };
      request.send(upload?.body);
    });
  }

  return {
    async upload(file, path, onProgress) {
      const { mime, name, sizeBytes } = file;
      const url = await send('PUT', `/files/${path}`, {
        body: await readBody(file),
        mime,
        onProgress,
      });
      return { url, mime, name, sizeBytes };
    },
    async remove(url) {
      await send('DELETE', new URL(url).pathname);
    },
    getUrl: (path) => send('GET', `/links/${path}`),
  };
}
