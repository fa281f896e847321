import { ContactSelect } from '@/components/crm/contact-select';
import { PhaseFields } from '@/components/projects/phase-fields';
import { TemplateField } from '@/components/projects/template-field';
import { RecordFormScreen } from '@/components/records/record-form-screen';
import { RecordGate } from '@/components/records/record-gate';
import { FormChips, FormText } from '@/components/ui/form-fields';
import { FormSelect } from '@/components/ui/form-select';
import { useRecordForm } from '@/hooks/records/use-record-form';
import { useRecordOptions } from '@/hooks/use-record-options';
import { useStudio } from '@/hooks/use-studio';
import { optionsOf } from '@/utils/options';
import { COLLECTIONS } from '@domain/collections';
import { usualTemplate } from '@domain/rules/project-templates';
import {
  projectForm,
  type ProjectFormValues,
  projectValues,
  templateValues,
} from '@domain/schemas/project-form';
import { type Project, PROJECT_STATUSES } from '@domain/schemas/projects';

type ProjectFormProps = {
  project?: Project;
  prefill?: Partial<ProjectFormValues>;
  isPhasesOnly?: boolean;
};

function ProjectForm({ project, prefill, isPhasesOnly }: ProjectFormProps) {
  const { studio } = useStudio();
  const initialValues: ProjectFormValues = project
    ? projectValues(project)
    : {
        ...COLLECTIONS.projects.editable.blank(),
        ...templateValues(usualTemplate(studio.timeZone)),
        ...prefill,
      };
  const { form, editor } = useRecordForm('projects', project, projectForm, initialValues);
  const { control } = form;
  const deals = [{ value: null, label: 'No deal' }, ...useRecordOptions('deals')];

  if (isPhasesOnly) {
    return (
      <RecordFormScreen editor={editor} title="Edit phases">
        <PhaseFields control={control} />
      </RecordFormScreen>
    );
  }

  return (
    <RecordFormScreen editor={editor}>
      <FormText control={control} name="name" label="Name" kind="name" />
      <ContactSelect control={control} name="clientId" noun="client" />
      <FormText control={control} name="siteAddress" label="Site address" kind="name" />
      {project ? (
        <>
          <FormSelect control={control} name="dealId" label="Deal" options={deals} />
          <FormChips
            control={control}
            name="status"
            label="Status"
            options={optionsOf(PROJECT_STATUSES)}
          />
        </>
      ) : (
        <TemplateField form={form} />
      )}
      <PhaseFields control={control} />
    </RecordFormScreen>
  );
}

type ProjectFormScreenProps = {
  id?: string;
  dealId?: string;
  clientId?: string;
  isPhasesOnly?: boolean;
};

/** Edits the project `id`, or starts one: blank, for a client, or from a won deal. */
export function ProjectFormScreen({ id, dealId, clientId, isPhasesOnly }: ProjectFormScreenProps) {
  if (id) {
    return (
      <RecordGate collection="projects" id={id}>
        {(project) => <ProjectForm project={project} isPhasesOnly={isPhasesOnly} />}
      </RecordGate>
    );
  }
  if (dealId) {
    return (
      <RecordGate collection="deals" id={dealId}>
        {(deal) => <ProjectForm prefill={{ dealId, name: deal.title, clientId: deal.contactId }} />}
      </RecordGate>
    );
  }
  return <ProjectForm prefill={{ clientId: clientId ?? null }} />;
}
