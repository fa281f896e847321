import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';

type FormScreenProps = {
  title: string;
  eyebrow?: string;
  submitLabel?: string;
  editor: { saving: { run: () => void; isBusy: boolean }; cancel: () => void };
  isDisabled?: boolean;
  /** Under Cancel and the submit button. */
  otherButton?: ReactNode;
  children: ReactNode;
};

/** A screen of fields, with its buttons in view above the keyboard. */
export function FormScreen({
  submitLabel = 'Save',
  editor,
  isDisabled,
  otherButton,
  ...screen
}: FormScreenProps) {
  return (
    <Screen
      {...screen}
      footer={
        <>
          <View className="flex-row gap-3">
            <Button look="outline" label="Cancel" onPress={editor.cancel} className="flex-1" />
            <Button
              label={submitLabel}
              onPress={editor.saving.run}
              isBusy={editor.saving.isBusy}
              isDisabled={isDisabled}
              className="flex-[2]"
            />
          </View>
          {otherButton}
        </>
      }
    />
  );
}
