import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useImagePicker } from '@/hooks/media';
import type { Attachment } from '@/lib/api/upload';
import { Button } from '../ui/button';
import type { Bound } from '../ui/form-field';
import { Icon } from '../ui/icon';
import { AttachedPicture } from '../ui/picture';
import { Field } from '../ui/text-field';
import { Touch } from '../ui/touch';

export function ImagesField<Typed extends FieldValues, Checked>({
  most,
  ...bound
}: Bound<Typed, Checked> & { most: number }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(bound);
  const images: Attachment[] = field.value;
  const picker = useImagePicker(2048, (picked) => field.onChange([...images, ...picked]));

  return (
    <Field
      label={t('publish.images')}
      hint={most > 1 ? t('publish.coverHint') : undefined}
      error={fieldState.error?.message}
    >
      <View className="-mx-1 flex-row flex-wrap">
        {images.map((image) => (
          <View key={image.key} className="w-1/3 p-1">
            <AttachedPicture
              restricted
              image={image}
              size="thumb"
              className="aspect-square rounded-tile bg-fill"
            />
            <Touch
              aria-label={t('publish.removeImage')}
              onPress={() => field.onChange(images.filter((other) => other !== image))}
              className="absolute end-0 top-0 h-11 w-11 items-center justify-center"
            >
              <View className="rounded-full bg-night p-1">
                <Icon name="close" size={16} tone="paper" />
              </View>
            </Touch>
          </View>
        ))}
      </View>
      {images.length < most && (
        <Button
          kind="outlined"
          icon="image-outline"
          label={t('publish.addImage')}
          onPress={() => picker.mutate(most - images.length)}
        />
      )}
    </Field>
  );
}
