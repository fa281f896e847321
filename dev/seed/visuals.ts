import type { Demo } from '@dev/seed/demo';
import { runShoots } from '@dev/seed/gallery/run-shoots';
import { SHOOTS } from '@dev/seed/gallery/shoots';
import { BLANK_ASSET, jobTitle } from '@domain/rules/assets';
import { CREDIT_COSTS } from '@domain/rules/credits';
import { chargeFor } from '@domain/rules/job-credits';
import { postCreditEntry } from '@server/services/credits/ledger';
import { assetFiles } from '@server/services/visuals/asset-files';

export async function seedVisuals({ add, ago, as, ports, studio, pictureScale }: Demo) {
  const context = await as('nora');

  await runShoots(SHOOTS, pictureScale, async ({ projectId, by }, made) => {
    for (const { shot, source, result } of made) {
      const { daysAgo, ...fields } = shot;
      const { id, kind } = shot;
      const files = assetFiles(ports, studio.id, id);
      const asset = await add('assets', {
        ...BLANK_ASSET,
        ...(kind === 'photo' ? { id, kind } : { ...fields, creditCost: CREDIT_COSTS[kind] }),
        ...(await files.saveResult(kind, result)),
        sourcePath: source && (await files.saveSource(source)),
        title: jobTitle(shot),
        state: 'done',
        isPreview: true,
        projectId,
        createdBy: by,
        createdAt: ago(daysAgo),
      });
      if (asset.creditCost > 0)
        await postCreditEntry(
          { ...context, ports: { now: () => asset.createdAt } },
          chargeFor(asset),
        );
    }
  });
}
