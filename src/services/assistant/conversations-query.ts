import type { PageQuery } from '@/services/copy/watch-page';

export function conversationsOf(userId: string): PageQuery {
  return { where: [['participantIds', 'array-contains', userId]], newestBy: 'updatedAt' };
}
