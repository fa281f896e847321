import { DocumentRow } from '@/components/projects/document-row';
import { UploadRow } from '@/components/projects/upload-row';
import { EmptyLine } from '@/components/ui/empty-line';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { ShortList } from '@/components/ui/short-list';
import { useLoadState, useRecords } from '@/hooks/use-records';
import { showErrorToast } from '@/services/feedback/toast';
import { hasMediaStore, NO_MEDIA_STORE_MESSAGE } from '@/services/media/require-media-store';
import { pickAndUploadDocuments, useDocumentUploads } from '@/stores/projects/document-uploads';
import { FILE_MAX_BYTES } from '@domain/limits';
import { findDocuments } from '@domain/queries/documents';
import { formatBytes } from '@domain/rules/words';

const FIRST_COUNT = 5;

type ProjectDocumentsProps = { projectId: string };

export function ProjectDocuments({ projectId }: ProjectDocumentsProps) {
  const uploads = useDocumentUploads((state) => state.uploads).filter(
    (upload) => upload.projectId === projectId,
  );
  const documents = findDocuments(useRecords('documents'), { projectId }).filter(
    ({ id }) => !uploads.some((upload) => upload.id === id),
  );
  const load = useLoadState('documents');
  const canUpload = hasMediaStore();
  const action = {
    label: 'Upload',
    onPress: () => void pickAndUploadDocuments(projectId).catch(showErrorToast),
  };

  return (
    <Section title="Documents" action={canUpload ? action : undefined}>
      {!canUpload && <Notice accent="gold" message={NO_MEDIA_STORE_MESSAGE} />}
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      <Loaded load={load} skeletonRows={1}>
        {canUpload && documents.length + uploads.length === 0 && (
          <EmptyLine
            icon="document-text-outline"
            message={`Keep drawings, briefs and surveys here, up to ${formatBytes(FILE_MAX_BYTES)} each.`}
          />
        )}
        <ShortList
          records={documents}
          firstCount={FIRST_COUNT}
          renderRow={(document) => <DocumentRow document={document} hidesProject />}
        />
      </Loaded>
    </Section>
  );
}
