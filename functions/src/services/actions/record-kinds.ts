import { type EditableCollection, editableSpecOf, specOf, titleOf } from '@domain/collections';
import type { coreActions } from '@domain/contracts/core';
import { parseOrRefuse, Refusal } from '@domain/contracts/errors';
import { isOwnMediaPath } from '@domain/contracts/paths';
import { filePaths } from '@domain/rules/files';
import type { FieldValues } from '@domain/schemas/action';
import {
  type AnyRecord,
  brokenLinks,
  creation,
  deletion,
  edit,
} from '@server/services/actions/changes';
import type { ActionKinds, Plan, PlanContext } from '@server/services/actions/kind';
import { requireRecord } from '@server/services/store/records';
import { requireActiveMember } from '@server/services/studio/context';

type RecordRef = { collection: EditableCollection; id: string };

const INTERNAL = { external: false, reversible: true, askers: 'members' } as const;

/** The checks that the security rules make on a direct write, and that each link leads somewhere. */
async function checkFields(
  context: PlanContext,
  collection: EditableCollection,
  input: FieldValues,
  current?: AnyRecord,
) {
  const { fields: schema } = editableSpecOf(collection);
  const parsed = parseOrRefuse((current ? schema.partial() : schema).strict(), input);
  const fields = current
    ? Object.fromEntries(Object.keys(input).map((field) => [field, parsed[field]]))
    : parsed;

  const [broken] = await brokenLinks(context, collection, fields);
  if (broken) throw new Refusal('not-found', `A linked record no longer exists (${broken.field}).`);

  const kept = filePaths(current ?? {});
  if (
    filePaths(fields).some(
      (path) => !kept.includes(path) && !isOwnMediaPath(path, context.studio.id, context.me.id),
    )
  ) {
    throw new Refusal('permission-denied', 'You can attach only files that you uploaded.');
  }
  return fields;
}

async function planEdit(
  context: PlanContext,
  { collection, id }: RecordRef,
  verb: string,
  input: FieldValues,
  ownerId?: string,
): Promise<Plan> {
  const record: AnyRecord = await requireRecord(context, collection, id);
  const change = edit(collection, record, {
    ...(await checkFields(context, collection, input, record)),
    ownerId,
  });
  const name = titleOf(collection, record);
  if (Object.keys(change.after ?? {}).length === 0) {
    throw new Refusal(
      'already-exists',
      `${name} is already like that, so there is nothing to change.`,
    );
  }
  return {
    title: `${verb} ${specOf(collection).noun} ${name}`,
    target: { collection, id },
    changes: [change],
  };
}

/** Create, change, delete and assign, for every collection that people edit. */
export const recordKinds: ActionKinds<typeof coreActions> = {
  'record.create': {
    ...INTERNAL,
    async plan(context, { collection, fields: input, ownerId = context.me.id }) {
      const fields = await checkFields(context, collection, {
        ...editableSpecOf(collection).blank(context.studio),
        ...input,
      });
      const owner = requireActiveMember(context.members, ownerId);
      return {
        title: `Add ${specOf(collection).noun} ${titleOf(collection, fields)}`,
        target: { collection, id: context.actionId },
        changes: [
          creation(context, collection, context.actionId, { ...fields, ownerId: owner.id }),
        ],
      };
    },
  },
  'record.update': {
    ...INTERNAL,
    plan: (context, payload) => planEdit(context, payload, 'Change', payload.fields),
  },
  'record.assign': {
    ...INTERNAL,
    plan: (context, payload) =>
      planEdit(
        context,
        payload,
        'Hand over',
        {},
        requireActiveMember(context.members, payload.ownerId).id,
      ),
  },
  'record.takeOver': {
    ...INTERNAL,
    askers: 'studioOwners',
    plan: (context, payload) =>
      planEdit(context, payload, 'Take over', payload.fields, context.me.id),
  },
  'record.delete': {
    ...INTERNAL,
    async plan(context, { collection, id }) {
      const record: AnyRecord = await requireRecord(context, collection, id);
      return {
        title: `Delete ${specOf(collection).noun} ${titleOf(collection, record)}`,
        target: { collection, id },
        changes: await deletion(context, collection, record),
      };
    },
  },
};
