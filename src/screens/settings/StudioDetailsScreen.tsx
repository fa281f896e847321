import { Screen } from '@/components/layout/screen';
import { StudioFormFields } from '@/components/people/studio-form-fields';
import { Button } from '@/components/ui/button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { showToast } from '@/services/feedback/toast';
import { call } from '@/stores/server-calls';
import { studioFields } from '@domain/schemas/studio';

function DetailsForm() {
  const { name, currency, timeZone } = useStudio().studio;
  const { form, clearDraft } = useDraftForm('details', studioFields, { name, currency, timeZone });
  const saving = useTask(
    form.handleSubmit(async (fields) => {
      await call('updateStudio', fields);
      clearDraft();
      showToast('Studio details saved');
    }),
  );

  return (
    <>
      <StudioFormFields control={form.control} />
      <Button label="Save" onPress={saving.run} isBusy={saving.isBusy} />
    </>
  );
}

export function StudioDetailsScreen() {
  const { studio, isStudioOwner } = useStudio();
  return (
    <Screen title="Studio details" backTo="settings">
      {isStudioOwner ? (
        <DetailsForm />
      ) : (
        <RowGroup>
          <GroupRow icon="business-outline" label="Studio name" title={studio.name} />
          <GroupRow icon="cash-outline" label="Currency" title={studio.currency} />
          <GroupRow icon="globe-outline" label="Time zone" title={studio.timeZone} />
        </RowGroup>
      )}
      <RowGroup>
        <GroupRow
          icon="finger-print-outline"
          label="Studio ID"
          title={studio.id}
          caption="Your Lintel operator uses it to grant credits and to allow mail to clients."
        />
      </RowGroup>
    </Screen>
  );
}
