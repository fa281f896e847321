import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { showToast } from '@/services/feedback/toast';
import { pickDocuments } from '@/services/media/pick-files';
import { hasMediaStore, NO_MEDIA_STORE_MESSAGE } from '@/services/media/require-media-store';
import { requireOnline } from '@/stores/connection-store';
import { askToConfirm } from '@/stores/dialog-store';
import { call } from '@/stores/server-calls';
import { uploadFile } from '@/stores/upload-file';
import { LOGO_TYPES } from '@domain/limits/marketing';

export function LogoField() {
  const hasLogo = useStudio().studio.styleProfile.logoPath !== null;

  const choosing = useTask(async () => {
    requireOnline();
    // Not the photo picker, which compresses a picture and can lose its clear ground.
    const [file] = await pickDocuments({ type: LOGO_TYPES });
    if (!file) return;
    await call('setStudioLogo', { uploadPath: (await uploadFile(file)).path });
    showToast('Logo saved');
  });
  const removing = useTask(async () => {
    const isConfirmed = await askToConfirm({
      title: 'Remove the logo?',
      message: "Slides will show the studio's name instead.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await call('setStudioLogo', { uploadPath: null });
  });

  return (
    <Section title="Logo">
      <View className="flex-row gap-2">
        <Button
          look="outline"
          label={hasLogo ? 'Change logo' : 'Add a logo'}
          onPress={choosing.run}
          isBusy={choosing.isBusy}
          isDisabled={!hasMediaStore()}
          className="flex-1"
        />
        {hasLogo && (
          <Button
            look="text"
            label="Remove logo"
            onPress={removing.run}
            isBusy={removing.isBusy}
            className="flex-1"
          />
        )}
      </View>
      <Text variant="caption">
        {hasMediaStore()
          ? 'Saved at once. A PNG with a clear ground is best: where it would not show on a slide, it takes the colour of the text.'
          : NO_MEDIA_STORE_MESSAGE}
      </Text>
    </Section>
  );
}
