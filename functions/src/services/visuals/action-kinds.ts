import type { visualsActions } from '@domain/contracts/visuals';
import { ASSET_TYPES } from '@domain/rules/assets';
import { countOf, sentenceCase } from '@domain/rules/words';
import type { JobSource } from '@domain/schemas/visuals';
import type { ActionKinds } from '@server/services/actions/kind';
import { factRows } from '@server/services/actions/preview';
import { prepareCreditEntry } from '@server/services/credits/ledger';
import { requireRecord, type Scope } from '@server/services/store/records';
import { planJob } from '@server/services/visuals/plan-job';

async function describeSource(scope: Scope, source: JobSource) {
  if ('path' in source) return source.path.split('/').at(-1);
  if ('assetId' in source) return (await requireRecord(scope, 'assets', source.assetId)).title;
  return `The photo behind ${(await requireRecord(scope, 'assets', source.sourceOfAssetId)).title}`;
}

export const visualsKinds: ActionKinds<typeof visualsActions> = {
  'asset.generate': {
    external: false,
    reversible: false,
    askers: 'members',
    async plan(context, job) {
      const { project, charge, queue } = await planJob(context, context.actionId, job);
      const postCharge = await prepareCreditEntry(context, charge);
      const cost = countOf(-charge.delta, 'credit');
      const facts = {
        Photo: job.source && (await describeSource(context, job.source)),
        Prompt: job.prompt,
        Style: job.stylePreset && sentenceCase(job.stylePreset),
        Project: project?.name,
        Cost: cost,
      };

      return {
        title: `Create ${ASSET_TYPES[job.kind].noun} for ${cost}`,
        target: { collection: 'assets', id: context.actionId },
        preview: factRows(facts),
        commit() {
          postCharge();
          queue(context.transaction);
        },
      };
    },
  },
};
