import { RecordFormScreen } from '@/components/records/record-form-screen';
import { RecordGate } from '@/components/records/record-gate';
import { FormText } from '@/components/ui/form-fields';
import { FormSelect } from '@/components/ui/form-select';
import { useProjectOptions } from '@/hooks/projects/use-project-options';
import { useRecordForm } from '@/hooks/records/use-record-form';
import { documentFields, type ProjectDocument } from '@domain/schemas/projects';

type DocumentFormProps = { document: ProjectDocument };

function DocumentForm({ document }: DocumentFormProps) {
  const { form, editor } = useRecordForm(
    'documents',
    document,
    documentFields,
    documentFields.parse(document),
  );
  const projects = useProjectOptions(document.projectId);

  return (
    <RecordFormScreen editor={editor}>
      <FormText control={form.control} name="name" label="Name" />
      <FormSelect control={form.control} name="projectId" label="Project" options={projects} />
    </RecordFormScreen>
  );
}

type DocumentFormScreenProps = { id: string };

export function DocumentFormScreen({ id }: DocumentFormScreenProps) {
  return (
    <RecordGate collection="documents" id={id}>
      {(document) => <DocumentForm document={document} />}
    </RecordGate>
  );
}
