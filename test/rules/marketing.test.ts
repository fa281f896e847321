import { pieceFields } from '@domain/schemas/marketing';
import { pieceForm, toPieceForm } from '@domain/schemas/piece-form';
import { describeOwnedRecords } from '@test/support/owned-record-rules';

const slides = (format, count) => ({
  format,
  assetIds: Array(count).fill('picture'),
  headlines: Array(count).fill('Light'),
  layouts: Array(count).fill('cover'),
});

describeOwnedRecords('marketingPieces', {
  schema: pieceFields.strict().transform(toPieceForm).pipe(pieceForm),
  record: { title: 'Canal Loft', projectId: null, caption: '', ...slides('post', 1) },
  good: [
    { title: 'x'.repeat(48), caption: 'x'.repeat(2200), headlines: ['é'.repeat(120)] },
    slides('carousel', 2),
    slides('carousel', 10),
    slides('reel', 6),
    slides('post', 1),
  ],
  bad: [
    { state: 'approved' },
    { awaitsApproval: true },
    { approvedBy: 'studioOwner' },
    { reviewedContent: '[]' },
    { files: [] },
    { title: 'x'.repeat(49) },
    { caption: 'x'.repeat(2201) },
    { assetIds: ['a/b'] },
    { layouts: ['collage'] },
    { ...slides('carousel', 10), headlines: [...Array(9).fill(''), 'x'.repeat(121)] },
    slides('story', 1),
    slides('post', 0),
    slides('post', 2),
    slides('carousel', 1),
    slides('carousel', 11),
    slides('reel', 7),
  ],
});
