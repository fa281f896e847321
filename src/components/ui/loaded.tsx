import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import type { LoadState } from '@/hooks/use-records';
import { countOf } from '@domain/rules/words';

type AsOfProps = { load: LoadState };

export function AsOf({ load }: AsOfProps) {
  return load.asOf ? <Text variant="caption">Last updated: {load.asOf}</Text> : null;
}

type LoadedProps = { load: LoadState; skeletonRows?: number; children?: ReactNode };

/** Its children once the data is there, and until then why it is not. */
export function Loaded({ load, skeletonRows, children }: LoadedProps) {
  const isOnline = useIsOnline();
  if (load.isLoaded)
    return (
      <>
        <AsOf load={load} />
        {children}
      </>
    );
  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message="This is not on your device yet. It will load when you reconnect."
      />
    );

  if (load.error) {
    return (
      <Notice title="This could not be loaded" message={load.error}>
        <Button look="outline" label="Try again" onPress={load.retry} />
      </Notice>
    );
  }
  return (
    <View className="gap-3">
      {load.progress ? (
        <Text variant="caption">
          Copying to this device: {countOf(load.progress, 'record')} so far
        </Text>
      ) : null}
      <Skeleton rows={skeletonRows} />
    </View>
  );
}
