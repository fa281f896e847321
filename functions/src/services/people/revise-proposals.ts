import { recordPath } from '@domain/contracts/paths';
import { reviseProposal } from '@domain/rules/revise-proposal';
import { notify } from '@server/services/notifications/notify';
import { commitOptimistically } from '@server/services/store/commit-optimistically';
import { collectionRef, toRecord, touched } from '@server/services/store/records';
import { findActiveMember, type StudioContext } from '@server/services/studio/context';

/** Ends the proposals that nobody can carry out any more, and gives waiting mail today's approvers. */
export function reviseProposals(context: Omit<StudioContext, 'me'>) {
  const { studio, members } = context;
  const waiting = collectionRef(studio.id, 'actions').where('state', '==', 'proposed');

  return commitOptimistically(async (batch) => {
    for (const document of (await waiting.get()).docs) {
      const action = toRecord('actions', document);
      const fields = action ? reviseProposal(action, members, studio.autonomy) : {};
      if (!action || Object.keys(fields).length === 0) continue;

      batch.update(
        document.ref,
        { ...fields, ...touched() },
        { lastUpdateTime: document.updateTime },
      );
      if (fields.error && !action.ownersOnly && findActiveMember(members, action.requesterId)) {
        notify(batch, context, [action.requesterId], {
          type: 'alert',
          title: 'Your request was not decided',
          body: `${action.title} · ${fields.error}`,
          targetPath: recordPath(studio.id, 'actions', action.id),
        });
      }
    }
  });
}
