import { useLiveRecord } from '@/hooks/use-live-record';
import { pictureOf } from '@domain/rules/marketing';

export function usePicture(assetId: string) {
  const { record, load } = useLiveRecord('assets', assetId);
  const picture = pictureOf(record);
  return { picture, isGone: load.isLoaded && !picture.path };
}
