import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FormText } from '@/components/ui/form-fields';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { PUNCTUATION_KEYPAD } from '@/constants/finance';
import { PER_HOUR } from '@domain/schemas/invoice';
import type { DraftText, LineText } from '@domain/schemas/invoice-forms';

type LineFieldsProps<Output> = {
  control: Control<DraftText, unknown, Output>;
  line: LineText;
  index: number;
  onRemove?: () => void;
};

export function LineFields<Output>({ control, line, index, onRemove }: LineFieldsProps<Output>) {
  const isTime = line.baseQuantity === PER_HOUR;
  return (
    <Card role="group" aria-label={`Line ${index + 1}`}>
      <View className="-my-2 -mr-2 min-h-11 flex-row items-center justify-between">
        <Text variant="eyebrow">Line {index + 1}</Text>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            tone="soft"
            label={`Remove line ${index + 1}`}
            onPress={onRemove}
          />
        )}
      </View>
      <FormText
        multiline
        control={control}
        name={`lines.${index}.description`}
        label="Description"
      />
      <View className="flex-row flex-wrap gap-2">
        <FormText
          control={control}
          name={`lines.${index}.quantity`}
          label={isTime ? 'Time' : 'Quantity'}
          className="grow basis-[80px]"
          {...PUNCTUATION_KEYPAD}
        />
        <FormText
          control={control}
          name={`lines.${index}.unitPriceMinor`}
          label={isTime ? 'Hourly rate' : 'Price'}
          className="grow basis-[120px]"
          {...PUNCTUATION_KEYPAD}
        />
        <FormText
          control={control}
          name={`lines.${index}.taxPct`}
          label="Tax %"
          kind="number"
          className="grow basis-[80px]"
        />
      </View>
    </Card>
  );
}
