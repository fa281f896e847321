import sharp from 'sharp';

import type { Demo, DemoPerson } from '@dev/seed/demo';
import { mediaPath } from '@domain/contracts/paths';
import { captionFacts, composeCaption } from '@domain/rules/caption';
import { type PieceStatus, proofOf } from '@domain/rules/marketing';
import type { PieceFormat, SlideLayout } from '@domain/schemas/marketing';
import { pieceForm } from '@domain/schemas/piece-form';
import { markPiecePublished, requestPieceApproval } from '@server/services/marketing/advance-piece';
import { approvePiece } from '@server/services/marketing/approve-piece';
import { outlineText } from '@server/services/marketing/outline-text';
import { loadSlideFonts } from '@server/services/marketing/slide-fonts';
import { setStudioLogo } from '@server/services/marketing/style-profile';
import { requireMedia } from '@server/services/media/require-media';
import { findRecord, requireRecord } from '@server/services/store/records';

type DemoPiece = {
  projectId: string;
  format: PieceFormat;
  status: PieceStatus;
  ownerId: DemoPerson;
  slides: [assetId: string, layout: SlideLayout, headline: string][];
};

/** Newest first. */
const PIECES: DemoPiece[] = [
  {
    projectId: 'moreau-bakery',
    format: 'post',
    status: 'draft',
    ownerId: 'tomas',
    slides: [['moreau-counter', 'arch', 'A counter built around the morning queue']],
  },
  {
    projectId: 'saltmarsh',
    format: 'reel',
    status: 'waiting',
    ownerId: 'tomas',
    slides: [
      ['saltmarsh-bedroom', 'cover', 'Wake with the tide'],
      ['saltmarsh-lounge', 'cover', 'Lose an afternoon'],
      ['saltmarsh-evening', 'cover', 'Stay for the last of the light'],
    ],
  },
  {
    projectId: 'tanner-row',
    format: 'carousel',
    status: 'approved',
    ownerId: 'nora',
    slides: [
      ['tanner-living', 'cover', 'A dark terrace, opened to the garden'],
      ['tanner-sketch', 'compare', 'Back to the line, to work out the joinery'],
      ['tanner-kitchen', 'band', 'A kitchen with room for everyone'],
    ],
  },
  {
    projectId: 'kiln-yard',
    format: 'post',
    status: 'published',
    ownerId: 'priya',
    slides: [
      ['kiln-gallery', 'gallery', 'Old brick, new light, and nothing in the way of the work'],
    ],
  },
];

async function seedLogo({ studio, ports, as }: Demo) {
  const [fill] = studio.styleProfile.palette;
  const name = outlineText(
    {
      text: 'Fieldstone',
      x: 168,
      y: 132,
      anchor: 'start',
      typeface: 'serif',
      sizePx: 124,
      trackingPx: 0,
      fill,
    },
    await loadSlideFonts(),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="180" fill="${fill}">
    <ellipse cx="70" cy="142" rx="68" ry="30"/><ellipse cx="76" cy="78" rx="48" ry="25"/>
    <ellipse cx="66" cy="27" rx="27" ry="18"/>${name}</svg>`;

  const uploadPath = mediaPath(studio.id, 'nora', 'logo', 'logo.png');
  await requireMedia(ports).write(
    uploadPath,
    await sharp(Buffer.from(svg)).png().toBuffer(),
    'image/png',
  );
  await setStudioLogo(await as('nora'), { uploadPath });
}

async function seedPiece(
  demo: Demo,
  { projectId, format, status, ownerId, slides }: DemoPiece,
  daysAgo: number,
) {
  const [author, approver] = await Promise.all([demo.as(ownerId), demo.as('nora')]);
  const { studio } = approver;
  const project = await requireRecord(author, 'projects', projectId);
  const assets = await Promise.all(slides.map(([id]) => findRecord(author, 'assets', id)));
  const fields = pieceForm.parse({
    title: project.name,
    format,
    projectId,
    caption: '',
    slides: slides.map(([assetId, layout, headline]) => ({ assetId, layout, headline })),
  });

  const pieceId = `${projectId}-${format}`;
  const piece = await demo.add('marketingPieces', {
    ...fields,
    id: pieceId,
    ownerId,
    caption: composeCaption(
      studio.styleProfile.tone,
      captionFacts(studio.name, fields, project, assets),
    ),
    createdAt: demo.ago(daysAgo),
  });
  if (status === 'draft') return;
  if (status === 'waiting') return requestPieceApproval(author, { pieceId });

  await approvePiece(approver, { pieceId, proof: proofOf(piece, studio) });
  if (status === 'published') await markPiecePublished(author, { pieceId });
}

export async function seedMarketing(demo: Demo) {
  await seedLogo(demo);
  await Promise.all(PIECES.map((piece, index) => seedPiece(demo, piece, index * 3)));
}
