import { specOf } from '@domain/collections';
import type { ActionPayload } from '@domain/contracts/actions';
import { Refusal } from '@domain/contracts/errors';
import { countOf } from '@domain/rules/words';
import { type AnyRecord, edit } from '@server/services/actions/changes';
import type { Plan, PlanContext } from '@server/services/actions/kind';
import { requireRecord } from '@server/services/store/records';
import { requireActiveMember } from '@server/services/studio/context';

export async function planHandOver(
  context: PlanContext,
  { records, ownerId }: ActionPayload<'record.assignMany'>,
): Promise<Plan> {
  const heir = requireActiveMember(context.members, ownerId);

  const found = await Promise.all(
    records.map(async (ref) => {
      const record: AnyRecord = await requireRecord(context, ref.collection, ref.id);
      return { ref, record };
    }),
  );
  const moving = found.filter(({ record }) => record.ownerId !== ownerId);
  const [first] = moving;
  if (!first) throw new Refusal('already-exists', `${heir.name} already owns these records.`);

  const nouns = moving.map(({ ref }) => specOf(ref.collection).noun);
  const counts = [...new Set(nouns)].map((noun) =>
    countOf(nouns.filter((other) => other === noun).length, noun),
  );
  return {
    title: `Hand over ${countOf(moving.length, 'record')} to ${heir.name}`,
    target: first.ref,
    changes: moving.map(({ ref, record }) => edit(ref.collection, record, { ownerId })),
    preview: [
      { label: 'Records', before: null, after: counts.join(', ') },
      { label: 'Owner', before: null, after: heir.name },
    ],
  };
}
