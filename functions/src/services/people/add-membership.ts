import { Refusal } from '@domain/contracts/errors';
import { STUDIOS_PER_USER_MAX } from '@domain/limits/people';
import type { Role, UserProfile } from '@domain/schemas/studio';
import { profileRef } from '@server/services/people/profiles';
import { collectionRef, created, touched, type Writer } from '@server/services/store/records';

type Joining = { studioId: string; profile: UserProfile; role: Role; nowMs: number };

/** Someone who comes back starts afresh, with none of the rights that they had before. */
export function addMembership(writer: Writer, { studioId, profile, role, nowMs }: Joining) {
  if (profile.studioIds.length >= STUDIOS_PER_USER_MAX) {
    throw new Refusal(
      'resource-exhausted',
      `You can belong to at most ${STUDIOS_PER_USER_MAX} studios. Leave one first.`,
    );
  }
  writer.set(collectionRef(studioId, 'members').doc(profile.id), {
    name: profile.displayName,
    email: profile.email,
    role,
    active: true,
    maySendMail: false,
    acceptsEdits: false,
    ...created(nowMs),
  });
  writer.update(profileRef(profile.id), {
    studioIds: [...profile.studioIds, studioId],
    ...touched(),
  });
}
