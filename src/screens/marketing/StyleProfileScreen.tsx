import { FormScreen } from '@/components/layout/form-screen';
import { LogoField } from '@/components/marketing/logo-field';
import { PaletteField } from '@/components/marketing/palette-field';
import { StylePreview } from '@/components/marketing/style-preview';
import { ToneField } from '@/components/marketing/tone-field';
import { FormChips } from '@/components/ui/form-fields';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useStudio } from '@/hooks/use-studio';
import { showToast } from '@/services/feedback/toast';
import { call } from '@/stores/server-calls';
import { optionsOf } from '@/utils/options';
import { styleFields, TYPEFACES } from '@domain/schemas/style-profile';

export function StyleProfileScreen() {
  const { form, editor } = useScreenForm({
    name: 'style',
    schema: styleFields,
    initialValues: styleFields.parse(useStudio().studio.styleProfile),
    backTo: 'marketing',
    async save(fields) {
      await call('setStyleProfile', fields);
      showToast('Style saved');
    },
  });
  const { control, setValue } = form;

  return (
    <FormScreen title="Studio style" editor={editor}>
      <StylePreview control={control} />
      <FormChips
        control={control}
        name="typeface"
        label="Headlines"
        options={optionsOf(TYPEFACES)}
      />
      <PaletteField
        control={control}
        onChoose={(palette) => setValue('palette', palette, { shouldValidate: true })}
      />
      <LogoField />
      <ToneField control={control} />
    </FormScreen>
  );
}
