import { useWatch } from 'react-hook-form';

import { useScreenForm } from '@/hooks/use-screen-form';
import { useStudio } from '@/hooks/use-studio';
import { useCreationBlock } from '@/hooks/visuals/use-creation-block';
import { useImagingEngines } from '@/hooks/visuals/use-imaging-engines';
import { usePhotoUploads } from '@/hooks/visuals/use-photo-uploads';
import { call, withRequestId } from '@/stores/server-calls';
import { discardUpload } from '@/stores/upload-file';
import { DEFAULT_STYLE_PRESET } from '@domain/rules/assets';
import { CREDIT_COSTS, notEnoughCreditsMessage } from '@domain/rules/credits';
import { makesPreview, missingEngine } from '@domain/rules/imaging-engines';
import { type JobRequest, jobRequestSchema, type JobSource } from '@domain/schemas/visuals';

function discardIfUploaded(source: JobSource | null) {
  if (source && 'path' in source) discardUpload(source.path);
}

async function submit(job: JobRequest) {
  const { assetId } = await withRequestId(['submitJob', job], (requestId) =>
    call('submitJob', { requestId, job }),
  );
  // The job has its own copy now.
  discardIfUploaded(job.source);
  return `studio/${assetId}`;
}

export function useJobForm(initial: JobRequest) {
  const { creditBalance } = useStudio().studio;
  const engines = useImagingEngines();
  const creationBlock = useCreationBlock();
  const { form, editor } = useScreenForm({
    name: `job/${initial.kind}/${JSON.stringify(initial.source)}`,
    schema: jobRequestSchema,
    initialValues: initial,
    backTo: 'studio',
    save: submit,
  });
  const { control, setValue } = form;
  const [source, stylePreset, projectId] = useWatch({
    control,
    name: ['source', 'stylePreset', 'projectId'],
  });
  const job = { kind: initial.kind, source, stylePreset, projectId };
  const cost = CREDIT_COSTS[job.kind];
  const creditBlock = creditBalance < cost ? notEnoughCreditsMessage(cost, creditBalance) : null;

  function setSource(next: JobSource | null) {
    discardIfUploaded(source);
    setValue('source', next, { shouldValidate: next !== null });
    if (!next && !stylePreset) setValue('stylePreset', DEFAULT_STYLE_PRESET);
  }

  async function cancel() {
    if (await editor.cancel()) discardIfUploaded(source);
  }

  // The server reads a photo as soon as it is picked, so a bad one is refused and a HEIC can show.
  const photos = usePhotoUploads((upload) => call('prepareSource', { upload }).then(setSource));

  return {
    control,
    photos,
    editor: { ...editor, cancel },
    job,
    cost,
    setSource,
    isPreview: Boolean(engines && makesPreview(job, engines)),
    /** Why the job cannot be submitted now, which is said before the user does the work. */
    block: creationBlock ?? (engines && missingEngine(job, engines))?.message ?? creditBlock,
  };
}
