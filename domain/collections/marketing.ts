import type { CollectionSpec } from '@domain/collections/spec';
import { countOf, sentenceCase } from '@domain/rules/words';
import { type PieceFields, pieceFields, pieceSchema } from '@domain/schemas/marketing';

export const marketingCollections = {
  marketingPieces: {
    schema: pieceSchema,
    noun: 'piece',
    titleField: 'title',
    readers: 'members',
    caching: 'paged',
    route: 'marketing',
    links: [{ field: 'projectId', to: 'projects', onDelete: 'unlink' }],
    editable: {
      fields: pieceFields,
      blank: (): PieceFields => ({
        title: '',
        format: 'post',
        projectId: null,
        assetIds: [],
        headlines: [],
        layouts: [],
        caption: '',
      }),
      labels: {
        title: 'Title',
        format: 'Format',
        projectId: 'Project',
        assetIds: 'Pictures or their order',
        headlines: 'Headlines',
        layouts: 'Layouts',
        caption: 'Caption',
      },
      formats: {
        format: (piece: PieceFields) => sentenceCase(piece.format),
        assetIds: (piece: PieceFields) => countOf(piece.assetIds.length, 'picture'),
        headlines: (piece: PieceFields) =>
          piece.headlines.map((headline, index) => `${index + 1}. ${headline}`).join('\n'),
        layouts: (piece: PieceFields) => piece.layouts.map(sentenceCase).join(', '),
      },
    },
  },
} as const satisfies Record<string, CollectionSpec>;
