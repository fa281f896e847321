import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { sentenceCase } from '@domain/rules/words';
import type { Asset } from '@domain/schemas/visuals';

type UnfinishedPictureProps = { asset: Asset };

/** Stands where the result will be: the job's state, over its source if it has one. */
export function UnfinishedPicture({ asset: { state, sourcePath } }: UnfinishedPictureProps) {
  return (
    <View className="flex-1 items-center justify-center gap-1.5 bg-well">
      {sourcePath ? (
        <StoredImage path={sourcePath} alt="" className="absolute inset-0 opacity-20" />
      ) : null}
      {state === 'running' && <ActivityIndicator aria-hidden color={COLORS.lavender} />}
      {state === 'queued' && <Icon name="hourglass-outline" tone="gold" />}
      {state === 'failed' && <Icon name="alert-circle-outline" tone="red" />}
      <Text variant="label">{sentenceCase(state)}</Text>
    </View>
  );
}
