import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { Sheet } from '@/components/ui/sheet';
import { useSheetForm } from '@/hooks/use-sheet-form';
import { showToast } from '@/services/feedback/toast';
import { call } from '@/stores/server-calls';
import { marketingCalls } from '@domain/contracts/marketing';

const noteSchema = marketingCalls.returnPiece.input.pick({ note: true });

type SendBackSheetProps = { pieceId: string; onClose: () => void };

export function SendBackSheet({ pieceId, onClose }: SendBackSheetProps) {
  const { control, saving } = useSheetForm({
    name: `send-back/${pieceId}`,
    schema: noteSchema,
    initialValues: { note: '' },
    errorField: 'note',
    async save({ note }) {
      await call('returnPiece', { pieceId, note });
      onClose();
      showToast('Sent back');
    },
  });

  return (
    <Sheet title="Send back for changes" onClose={onClose}>
      <FormText
        control={control}
        name="note"
        kind="long"
        label="What should change?"
        hint="Optional. It goes to the piece's owner."
      />
      <Button label="Send back" onPress={saving.run} isBusy={saving.isBusy} />
    </Sheet>
  );
}
