import { FormScreen } from '@/components/layout/form-screen';
import { LiveRecordGate } from '@/components/records/record-gate';
import { FormText } from '@/components/ui/form-fields';
import { FormSelect } from '@/components/ui/form-select';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SourceField } from '@/components/visuals/source-field';
import { StyleField } from '@/components/visuals/style-field';
import { NO_PROJECT } from '@/constants/projects';
import { JOB_TEXTS } from '@/constants/visuals';
import { useProjectOptions } from '@/hooks/projects/use-project-options';
import { useStudio } from '@/hooks/use-studio';
import { useJobForm } from '@/hooks/visuals/use-job-form';
import { blankRequest, repeatRequest, requestFromPicture } from '@domain/rules/job-requests';
import { countOf } from '@domain/rules/words';
import { type JobKind, type JobRequest, mayKeepLook } from '@domain/schemas/visuals';

type JobFormProps = { initial: JobRequest };

function JobForm({ initial }: JobFormProps) {
  const { creditBalance } = useStudio().studio;
  const { control, editor, job, cost, isPreview, block, photos, setSource } = useJobForm(initial);
  const projects = useProjectOptions(job.projectId);
  const { name, example, preview } = JOB_TEXTS[job.kind];

  return (
    <FormScreen
      eyebrow="New"
      title={name}
      editor={editor}
      submitLabel="Create"
      isDisabled={Boolean(block) || photos.isSending}
      otherButton={
        <Text variant="caption" className="text-center">
          Costs {countOf(cost, 'credit')}. The studio has {countOf(creditBalance, 'credit')}.
        </Text>
      }
    >
      {block ? <Notice message={block} /> : null}
      {job.kind !== 'image' && (
        <SourceField
          control={control}
          isOptional={job.kind !== 'render'}
          photos={photos}
          onChange={setSource}
        />
      )}
      <FormText control={control} name="prompt" label="Prompt" kind="long" placeholder={example} />
      <StyleField control={control} mayKeepLook={mayKeepLook(job)} />
      <FormSelect
        control={control}
        name="projectId"
        label="Project"
        options={[NO_PROJECT, ...projects]}
      />
      {isPreview && (
        <Notice
          accent="lavender"
          message={`No trained model is connected for this, so you get a local preview: ${preview}.`}
        />
      )}
    </FormScreen>
  );
}

type JobFormScreenProps = {
  kind?: JobKind;
  projectId?: string;
  /** With a kind, that asset is the source. Without one, the form makes a variation of it. */
  fromId?: string;
};

export function JobFormScreen({ kind, projectId, fromId }: JobFormScreenProps) {
  if (!fromId) return <JobForm initial={blankRequest(kind ?? 'render', projectId ?? null)} />;
  return (
    <LiveRecordGate collection="assets" id={fromId}>
      {(asset) => (
        <JobForm initial={kind ? requestFromPicture(asset, kind) : repeatRequest(asset)} />
      )}
    </LiveRecordGate>
  );
}
