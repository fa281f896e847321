import { SlidesEditor } from '@/components/marketing/slides-editor';
import { RecordFormScreen } from '@/components/records/record-form-screen';
import { LiveRecordGate } from '@/components/records/record-gate';
import { Button } from '@/components/ui/button';
import { FormChips, FormText } from '@/components/ui/form-fields';
import { FormSelect } from '@/components/ui/form-select';
import { Notice } from '@/components/ui/notice';
import { NO_PROJECT } from '@/constants/projects';
import { useProjectOptions } from '@/hooks/projects/use-project-options';
import { useRecordForm } from '@/hooks/records/use-record-form';
import { useTask } from '@/hooks/use-task';
import { hasMediaStore, NO_MEDIA_STORE_MESSAGE } from '@/services/media/require-media-store';
import { askToConfirm } from '@/stores/dialog-store';
import { call } from '@/stores/server-calls';
import { optionsOf } from '@/utils/options';
import { COLLECTIONS } from '@domain/collections';
import { SLOW_CALL_TIMEOUT_MS } from '@domain/limits/marketing';
import { pieceStatus } from '@domain/rules/marketing';
import { type Piece, PIECE_FORMATS } from '@domain/schemas/marketing';
import { pieceForm, toPieceForm } from '@domain/schemas/piece-form';
import type { Asset } from '@domain/schemas/visuals';

const CAPTION_STYLE = { height: 240 };
const REPLACE_CAPTION = {
  title: 'Replace the caption?',
  message: 'A new draft takes the place of what is there now.',
  confirmLabel: 'Replace',
};

type PieceFormProps = { piece?: Piece };

function PieceForm({ piece }: PieceFormProps) {
  const initialValues = toPieceForm(piece ?? COLLECTIONS.marketingPieces.editable.blank());
  const { form, editor } = useRecordForm('marketingPieces', piece, pieceForm, initialValues);
  const { control, getValues, setValue } = form;
  const projects = useProjectOptions(piece?.projectId);

  const drafting = useTask(
    form.handleSubmit(async (fields) => {
      const { caption } = await call('draftCaption', fields, SLOW_CALL_TIMEOUT_MS);
      if (!getValues('caption') || (await askToConfirm(REPLACE_CAPTION)))
        setValue('caption', caption);
    }),
  );

  function takeProjectOf(asset: Asset) {
    const project = projects.find(({ value }) => value === asset.projectId);
    if (project && !getValues('projectId')) setValue('projectId', project.value);
    if (project && !getValues('title')) setValue('title', project.label, { shouldValidate: true });
  }

  return (
    <RecordFormScreen editor={editor}>
      {!hasMediaStore() && <Notice accent="gold" message={NO_MEDIA_STORE_MESSAGE} />}
      {piece && pieceStatus(piece) !== 'draft' && (
        <Notice
          accent="gold"
          message="An edit returns this piece to draft, to be approved again."
        />
      )}
      <FormChips
        control={control}
        name="format"
        label="Format"
        options={optionsOf(PIECE_FORMATS)}
      />
      <SlidesEditor control={control} onFirstPicture={takeProjectOf} />
      <FormText
        control={control}
        name="title"
        label="Title"
        hint="Printed at the foot of every slide."
      />
      <FormSelect
        control={control}
        name="projectId"
        label="Project"
        options={[NO_PROJECT, ...projects]}
      />
      <FormText
        control={control}
        name="caption"
        label="Caption"
        kind="long"
        style={CAPTION_STYLE}
      />
      <Button
        look="outline"
        icon="sparkles-outline"
        label="Draft a caption"
        onPress={drafting.run}
        isBusy={drafting.isBusy}
      />
    </RecordFormScreen>
  );
}

type PieceFormScreenProps = { id?: string };

export function PieceFormScreen({ id }: PieceFormScreenProps) {
  if (!id) return <PieceForm />;

  return (
    <LiveRecordGate collection="marketingPieces" id={id}>
      {(piece) => <PieceForm piece={piece} />}
    </LiveRecordGate>
  );
}
