import { NotePhotosField } from '@/components/projects/note-photos-field';
import { RecordFormScreen } from '@/components/records/record-form-screen';
import { LiveRecordGate, RecordGate } from '@/components/records/record-gate';
import { Button } from '@/components/ui/button';
import { FormDate, FormText } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { useNoteForm } from '@/hooks/projects/use-note-form';
import { useGo } from '@/hooks/use-go';
import { useIsOnline } from '@/hooks/use-is-online';
import type { SiteNote } from '@domain/schemas/projects';

const TEXT_STYLE = { minHeight: 180 };

type NoteFormProps = { projectId: string; note?: SiteNote };

function NoteForm({ projectId, note }: NoteFormProps) {
  const { control, editor, photos, uploadError, isDraftRefused } = useNoteForm(projectId, note);
  const isOnline = useIsOnline();
  const go = useGo();

  return (
    <RecordFormScreen editor={editor}>
      {isDraftRefused && (
        <Notice message="This device has no room for the draft. Leave Lintel open until the note is saved." />
      )}
      {!isOnline && !note && !isDraftRefused && (
        <Notice
          accent="gold"
          icon="cloud-offline-outline"
          message="This note stays on your device as a draft. Save it when you are back online."
        >
          <Button
            look="outline"
            label="Close and keep draft"
            onPress={() => go.back(`projects/${projectId}`)}
          />
        </Notice>
      )}
      {uploadError ? (
        <Notice message={`The photos were not uploaded. ${uploadError}`}>
          <Button look="outline" label="Retry" onPress={editor.saving.run} />
        </Notice>
      ) : null}
      <FormDate control={control} name="day" label="Date of visit" />
      <FormText
        control={control}
        name="text"
        label="Note"
        kind="long"
        placeholder="Who was there, what you saw, what was agreed"
        style={TEXT_STYLE}
      />
      <NotePhotosField
        photos={photos}
        isSaving={editor.saving.isBusy || editor.takingOver.isBusy}
      />
    </RecordFormScreen>
  );
}

type NoteFormScreenProps = { id: string } | { projectId: string };

export function NoteFormScreen(props: NoteFormScreenProps) {
  if ('projectId' in props) {
    return (
      <RecordGate collection="projects" id={props.projectId}>
        {(project) => <NoteForm projectId={project.id} />}
      </RecordGate>
    );
  }
  return (
    <LiveRecordGate collection="notes" id={props.id}>
      {(note) => <NoteForm projectId={note.projectId} note={note} />}
    </LiveRecordGate>
  );
}
