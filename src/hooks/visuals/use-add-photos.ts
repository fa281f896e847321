import { usePhotoUploads } from '@/hooks/visuals/use-photo-uploads';
import { call, withRequestId } from '@/stores/server-calls';

/** Adds the studio's own photos to the gallery. */
export function useAddPhotos(projectId: string | null) {
  return usePhotoUploads((upload, file) =>
    withRequestId(['addPhoto', file.uri], (requestId) =>
      call('addPhoto', { requestId, upload, projectId }),
    ),
  );
}
