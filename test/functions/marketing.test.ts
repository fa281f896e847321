import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import {
  APPROVALS_PER_STUDIO_PER_DAY,
  CAPTIONS_PER_STUDIO_PER_DAY,
} from '@domain/limits/marketing';
import { proofOf } from '@domain/rules/marketing';
import { approvePiece } from '@server/services/marketing/approve-piece';
import { draftCaption } from '@server/services/marketing/draft-caption';
import { layOutPiece } from '@server/services/marketing/lay-out-piece';
import { studioRef } from '@server/services/store/records';
import { openDirectChat } from '@test/support/direct-chat';
import { addPicture, mediaOf } from '@test/support/marketing';
import { createStudio } from '@test/support/studio';

let studio, media, red, blue;

beforeAll(async () => {
  studio = await createStudio();
  [media, red, blue] = await Promise.all([
    mediaOf(studio),
    addPicture(studio, 'red'),
    addPicture(studio, 'blue'),
  ]);
});

const addPiece = (fields = {}) =>
  studio.add('marketingPieces', {
    title: 'Café <b>&',
    assetIds: [red.id],
    headlines: ['</svg><script>"Light"'],
    layouts: ['gallery'],
    ownerId: studio.member.id,
    ...fields,
  });
const approval = (piece, brand = studio.studio) => ({
  pieceId: piece.id,
  proof: proofOf(piece, brand),
});
const approve = (piece) => studio.owner.call('approvePiece', approval(piece));
const edit = ({ id }, fields) =>
  studio.member.act('record.update', { collection: 'marketingPieces', id, fields });
const reload = ({ id }) => studio.get('marketingPieces', id);
const noticesOf = async ({ id }) =>
  (await studio.list('notifications')).filter(({ targetPath }) => targetPath.endsWith(id));
const meanAt = async (bytes, region) =>
  (await sharp(await sharp(bytes).extract(region).toBuffer()).stats()).channels.map(({ mean }) =>
    Math.round(mean / 255),
  );

test('a member asks, an owner approves, and each slide becomes a JPEG in order', async () => {
  const piece = await addPiece({ format: 'carousel', assetIds: [blue.id, red.id] });
  const pieceId = piece.id;
  await expect(studio.member.call('approvePiece', approval(piece))).rejects.toThrow(
    /Only studio owners/,
  );
  await expect(studio.member.call('markPiecePublished', { pieceId })).rejects.toThrow(
    /approve this piece first/,
  );

  await studio.member.call('requestPieceApproval', { pieceId });
  await studio.member.call('requestPieceApproval', { pieceId });
  expect(await noticesOf(piece)).toMatchObject([
    { userId: studio.owner.id, type: 'approval_needed' },
  ]);

  await approve(piece);
  const { files, ...approved } = await reload(piece);
  expect(approved).toMatchObject({
    state: 'approved',
    awaitsApproval: false,
    approvedBy: studio.owner.id,
  });
  expect(files.map(({ name }) => name)).toEqual(['Café _b_& 01.jpg', 'Café _b_& 02.jpg']);

  const [first, second] = await Promise.all(files.map(({ path }) => media.read(path)));
  const photo = { left: 200, top: 200, width: 500, height: 500 };
  expect(await sharp(first).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1080,
    height: 1350,
  });
  expect([await meanAt(first, photo), await meanAt(second, photo)]).toEqual([
    [0, 0, 1],
    [1, 0, 0],
  ]);
  const headline = await sharp(first)
    .extract({ left: 72, top: 1060, width: 936, height: 90 })
    .greyscale()
    .raw()
    .toBuffer();
  expect(headline.filter((level) => level < 100).length).toBeGreaterThan(3000);

  await approve(piece);
  await studio.member.call('markPiecePublished', { pieceId });
  expect(await reload(piece)).toMatchObject({ state: 'published', files });
  expect(await noticesOf(piece)).toHaveLength(2);
});

test('the assistant tells only a studio owner of a piece that waits, and not once it is edited', async () => {
  const piece = await addPiece({ title: 'Spring launch' });
  await studio.member.call('requestPieceApproval', { pieceId: piece.id });
  const { ports } = await studio.contextOf(studio.owner);
  async function waitingFor({ id }) {
    const chat = await openDirectChat(ports, studio.id, id);
    return (await chat.ask('Is there anything for me to approve?')).text;
  }

  expect(await waitingFor(studio.owner)).toMatch(/Spring launch.*asked by Milo Grant/);
  expect(await waitingFor(studio.member)).toMatch(/^Nothing/);
  await edit(piece, { caption: 'Second thoughts' });
  expect(await waitingFor(studio.owner)).not.toContain('Spring launch');
});

test('an owner sends a waiting piece back once, with a note, but not an approved one', async () => {
  const piece = await addPiece();
  const sendBack = () => studio.owner.call('returnPiece', { pieceId: piece.id, note: 'Too dark' });
  await studio.member.call('requestPieceApproval', { pieceId: piece.id });
  await sendBack();
  await sendBack();

  expect(await reload(piece)).toMatchObject({ state: 'draft', awaitsApproval: false });
  expect((await noticesOf(piece)).filter(({ type }) => type === 'changed')).toMatchObject([
    { userId: studio.member.id, title: 'Olive Hart sent back Café <b>&', body: 'Too dark' },
  ]);
  await approve(piece);
  await expect(sendBack()).rejects.toThrow('already been approved');
});

test('an edit returns a piece to draft, and the next approval replaces its files', async () => {
  const piece = await addPiece();
  await approve(piece);
  const [earlier] = (await reload(piece)).files;

  await edit(piece, { caption: 'Changed' });
  const edited = await reload(piece);
  expect(edited).toMatchObject({ state: 'draft', approvedBy: null });
  await expect(studio.member.call('markPiecePublished', { pieceId: piece.id })).rejects.toThrow(
    /first/,
  );

  await approve(edited);
  expect((await reload(piece)).state).toBe('approved');
  await expect(media.read(earlier.path)).rejects.toThrow();
});

test('an approval is refused for another style, or for content that changes while it is drawn', async () => {
  const piece = await addPiece();
  const otherName = approval(piece, { ...studio.studio, name: 'Earlier name' });
  await expect(studio.owner.call('approvePiece', otherName)).rejects.toThrow(/has just changed/);

  const written = [];
  async function write(path, ...content) {
    written.push(path);
    await edit(piece, { headlines: ['Slipped in'] });
    await media.write(path, ...content);
  }
  const context = await studio.contextOf(studio.owner, { media: { ...media, write } });
  await expect(approvePiece(context, approval(piece))).rejects.toThrow(/has just changed/);
  expect(await reload(piece)).toMatchObject({ state: 'draft', files: [] });
  await expect(media.read(written[0])).rejects.toThrow(/ENOENT/);
});

test.each([
  [{ assetIds: ['deleted'] }, /slide 1 is no longer in the gallery/],
  [{ format: 'carousel' }, /A carousel needs 2–10 slides/],
])('a piece with %j cannot be approved', async (fields, reason) => {
  await expect(approve(await addPiece(fields))).rejects.toThrow(reason);
});

test("a member cannot move a colleague's piece on", async () => {
  const { id: pieceId } = await addPiece({ ownerId: studio.owner.id });
  for (const name of ['requestPieceApproval', 'markPiecePublished'])
    await expect(studio.member.call(name, { pieceId })).rejects.toMatchObject({
      status: 'PERMISSION_DENIED',
    });
});

test('a reel becomes a 9:16 H.264 video', async () => {
  const piece = await addPiece({ format: 'reel' });
  await approve(piece);

  const [{ path }] = (await reload(piece)).files;
  const video = new Input({
    source: new BufferSource(await media.read(path)),
    formats: ALL_FORMATS,
  });
  const { codec, displayWidth, displayHeight } = await video.getPrimaryVideoTrack();
  expect([codec, displayWidth, displayHeight]).toEqual(['avc', 720, 1280]);
  expect(await video.computeDuration()).toBeCloseTo(3, 1);
});

test('words that a slide cannot print are refused, not left out', async () => {
  await expect(approve(await addPiece({ headlines: ['光 Light'] }))).rejects.toThrow('print “光”');

  const piece = await addPiece();
  const renamed = { ...studio.studio, name: '山田 Design' };
  await expect(layOutPiece({ studio: renamed }, piece)).rejects.toThrow(/“山”.*Add a logo/);
  const styleProfile = { ...renamed.styleProfile, logoPath: 'logo.png' };
  expect(await layOutPiece({ studio: { ...renamed, styleProfile } }, piece)).toHaveLength(1);
});

test("beyond the day's approvals and captions, each is refused", async () => {
  const piece = await addPiece();
  const context = await studio.contextOf(studio.owner, { media, now: () => 0 });
  const allowances = studioRef(studio.id).collection('allowances');
  await allowances
    .doc('marketing-approvals')
    .set({ window: 0, used: APPROVALS_PER_STUDIO_PER_DAY });
  await allowances.doc('captions').set({ window: 0, used: CAPTIONS_PER_STUDIO_PER_DAY });

  await expect(approvePiece(context, approval(piece))).rejects.toThrow('pieces a day');
  await expect(draftCaption(context, piece)).rejects.toThrow('captions a day');
});
