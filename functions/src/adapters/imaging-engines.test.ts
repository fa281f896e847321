import { buffer } from 'node:stream/consumers';

import { describe, expect, test } from 'vitest';

import { configureImaging } from '@server/config/imaging';
import { encodeMp4 } from '@server/services/visuals/encode-mp4';
import { makeResult } from '@server/services/visuals/make-result';
import { toUprightJpeg } from '@server/services/visuals/upright-jpeg';
import { CLEAN_PHOTO, describePhoto, redOverBlue } from '@test/support/photos';
import { serve } from '@test/support/serve';

const png = await redOverBlue().png().toBuffer();
const photo = await toUprightJpeg(png);
const fileAnswer = (bytes) =>
  JSON.stringify({ data: [{ b64_json: Buffer.from(bytes).toString('base64') }] });

const JOBS = {
  image: [{ kind: 'image', prompt: 'A loft | no sofa', stylePreset: 'japandi' }, null],
  render: [{ kind: 'render', prompt: 'Oak floor', stylePreset: 'evening' }, photo],
  video: [{ kind: 'video', prompt: 'Pan left', stylePreset: null }, photo],
  depth: [{ kind: 'world3d', prompt: '', stylePreset: null }, photo],
};

/** One engine on a local server. `run` takes its job through the adapter and the checks after it. */
async function engine(name, answer) {
  const requests = [];
  const origin = await serve(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, headers, body: new Response(await buffer(request), { headers }) });
    answer(response);
  });
  const prefix = `LINTEL_${name.toUpperCase()}`;
  const ports = configureImaging({
    [`${prefix}_URL`]: `${origin}/v1`,
    [`${prefix}_MODEL`]: 'atelier',
    [`${prefix}_KEY`]: 'local-key',
  });
  const [job, source] = JOBS[name];
  return {
    ports,
    requests,
    run: () => makeResult({ ...ports, now: Date.now }, { id: 'job', ...job }, source),
  };
}

test('no engine is set up without its address', () => {
  expect(Object.keys(configureImaging({}))).toEqual([]);
});

test('an image is asked for as JSON, with the style after the prompt', async () => {
  const { run, requests } = await engine('image', (response) => response.end(fileAnswer(png)));
  expect(await describePhoto((await run()).still.bytes)).toEqual(CLEAN_PHOTO);

  expect(requests).toMatchObject([
    { url: '/v1/images/generations', headers: { authorization: 'Bearer local-key' } },
  ]);
  expect(await requests[0].body.json()).toEqual({
    model: 'atelier',
    prompt: expect.stringMatching(/^A loft , no sofa\. Japandi/),
    size: '1344x896',
    response_format: 'b64_json',
  });
});

test('a render sends its photo as a form, and keeps its shape', async () => {
  const { run, requests } = await engine('render', (response) => response.end(fileAnswer(png)));
  await run();

  const { image, ...fields } = Object.fromEntries(await requests[0].body.formData());
  expect(requests[0].url).toBe('/v1/images/edits');
  expect(Buffer.from(await image.arrayBuffer())).toEqual(photo.bytes);
  expect(fields).toEqual({
    model: 'atelier',
    prompt: expect.stringContaining('Oak floor. Evening'),
    size: '1152x1536',
    response_format: 'b64_json',
  });
});

test('a video starts from its picture', async () => {
  const mp4 = await encodeMp4({ width: 16, height: 16, fps: 24, frames: [new Uint8Array(1024)] });
  const { run, requests } = await engine('video', (response) => response.end(fileAnswer(mp4)));

  expect((await run()).file).toEqual(Buffer.from(mp4));
  expect(requests[0].url).toBe('/video');
  expect(await requests[0].body.json()).toMatchObject({
    prompt: 'Pan left',
    start_image: photo.bytes.toString('base64'),
    seconds: '5',
    fps: 24,
    num_frames: 120,
    response_format: 'b64_json',
  });
});

test('a world is built on the depth and the lens that the engine answers', async () => {
  const depth = {
    width: 2,
    height: 2,
    depth: [3, 3, 2, 2],
    intrinsics: [4, 0, 1, 0, 4, 1, 0, 0, 1],
  };
  const { run, requests } = await engine('depth', (response) =>
    response.end(JSON.stringify(depth)),
  );

  expect(Buffer.from((await run()).file).toString()).toContain(`"yfov":${2 * Math.atan(1 / 3)}`);
  expect(requests[0].url).toBe('/v1/depth');
  expect((await requests[0].body.json()).image).toBe(
    `data:image/jpeg;base64,${photo.bytes.toString('base64')}`,
  );
});

describe.each(Object.keys(JOBS))('the %s engine', (name) => {
  const says = (body) => (response) => response.end(body);
  const unusable = 'gave no usable answer';

  test.each([
    ['an error', (response) => response.writeHead(500).end('{}'), 'answered with error 500'],
    ['a dropped connection', (response) => response.destroy(), 'could not be reached'],
    ['an empty body', says(''), unusable],
    ['a web page', says('<html>Sign in</html>'), unusable],
    ['an empty list', says('{"data":[],"width":0,"height":0,"depth":[]}'), unusable],
    ['a link in place of the file', says('{"data":[{"url":"/generated/1.png"}]}'), unusable],
    ['a file of nonsense', says(fileAnswer('neither a picture nor a video')), unusable],
    ['too few depths', says('{"width":2,"height":2,"depth":[1]}'), unusable],
    ['depths of zero', says('{"width":2,"height":2,"depth":[0,0,0,0]}'), unusable],
  ])('fails with a reason on %s', async (_case, answer, reason) => {
    const { run, requests } = await engine(name, answer);
    await expect(run()).rejects.toThrow(`The ${name} engine ${reason}.`);
    expect(requests).toHaveLength(1);
  });

  test('gives up on a server that hangs', async () => {
    const { ports } = await engine(name, () => {});
    const request = { ...photo, photo, startImage: photo, prompt: '', stylePreset: 'japandi' };
    await expect(ports[`${name}Engine`].make(request, 30)).rejects.toThrow('took too long');
  });
});
