import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useGo } from '@/hooks/use-go';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { call } from '@/stores/server-calls';
import { mayManageAsset } from '@domain/rules/assets';
import { failureMessage } from '@domain/rules/job-credits';
import { countOf } from '@domain/rules/words';
import type { Asset } from '@domain/schemas/visuals';

type JobStatusProps = { asset: Asset };

/** What is happening to a job with no result, and what to do about it. */
export function JobStatus({ asset }: JobStatusProps) {
  const { me } = useStudio();
  const go = useGo();
  const isOnline = useIsOnline();
  const retrying = useTask(async () => {
    const { assetId } = await call('retryJob', { assetId: asset.id });
    go.replace(`studio/${assetId}`);
  });

  if (asset.state !== 'failed') {
    const message =
      asset.createdBy === me.id
        ? 'You can leave this screen. You will be notified when it is ready.'
        : 'It will show here as soon as it is ready.';
    return <Notice accent="lavender" icon="notifications-outline" message={message} />;
  }

  return (
    <Notice message={failureMessage(asset)}>
      {mayManageAsset(asset, me) && (
        <Button
          label={`Retry for ${countOf(asset.creditCost, 'credit')}`}
          onPress={retrying.run}
          isBusy={retrying.isBusy}
          isDisabled={!isOnline}
        />
      )}
    </Notice>
  );
}
