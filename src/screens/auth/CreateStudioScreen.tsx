import { zodResolver } from '@hookform/resolvers/zod';
import { type Href, router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { CentredPage } from '@/components/layout/centred-page';
import { StudioFormFields } from '@/components/people/studio-form-fields';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFormTask } from '@/hooks/auth/use-form-task';
import { DEVICE_TIME_ZONE } from '@/services/platform/device-time-zone';
import { call, withRequestId } from '@/stores/server-calls';
import { likelyCurrency } from '@/utils/studio-options';
import { studioPath } from '@domain/contracts/paths';
import { type StudioFields, studioFields } from '@domain/schemas/studio';

async function createAndOpen(fields: StudioFields) {
  const { studioId } = await withRequestId(['createStudio', fields], (requestId) =>
    call('createStudio', { ...fields, requestId }),
  );
  // By its own address, since the profile's list of studios may not have caught up.
  router.replace(studioPath(studioId) as Href);
}

export function CreateStudioScreen() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(studioFields),
    defaultValues: {
      name: '',
      currency: likelyCurrency(DEVICE_TIME_ZONE),
      timeZone: DEVICE_TIME_ZONE,
    },
  });
  const creating = useFormTask(handleSubmit(createAndOpen));

  return (
    <CentredPage
      title="Create a studio"
      message="You will be its owner, and can change all of this later."
      below={<Button look="text" label="Cancel" onPress={() => router.replace('/studios')} />}
    >
      <StudioFormFields control={control} />
      {creating.error ? <Notice message={creating.error} /> : null}
      <Button label="Create studio" onPress={creating.run} isBusy={creating.isBusy} />
    </CentredPage>
  );
}
