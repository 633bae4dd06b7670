import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { leftToRight } from '@tanawub/shared/spelling';
import type { ImagePicker } from '@/hooks/media';
import type { Attachment } from '@/lib/api/upload';
import { Button } from '../ui/button';
import type { Bound } from '../ui/form-field';
import { Icon } from '../ui/icon';
import { AttachedPicture } from '../ui/picture';
import { Spinner } from '../ui/spinner';
import { Field } from '../ui/text-field';
import { Touch } from '../ui/touch';
import { FormSection } from './form-section';

/** The longest side of a published image, in pixels. */
export const IMAGE_MAX_SIDE = 2048;

function Thumbnail({ image, onRemove }: { image: Attachment; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="w-1/3 p-1">
      <AttachedPicture
        restricted
        image={image}
        size="thumb"
        className="aspect-square rounded-tile bg-fill"
      />
      <Touch
        aria-label={t('publish.removeImage')}
        onPress={onRemove}
        className="absolute end-0 top-0 h-11 w-11 items-center justify-center"
      >
        <View className="rounded-full bg-night p-1">
          <Icon name="close" size={16} tone="paper" />
        </View>
      </Touch>
    </View>
  );
}

function Placeholder() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('publish.preparingImages')} className="w-1/3 p-1">
      <View className="aspect-square items-center justify-center rounded-tile bg-fill">
        <Spinner />
      </View>
    </View>
  );
}

export function ImagesField<Values extends FieldValues, Parsed>({
  picker,
  maxCount,
  ...bound
}: Bound<Values, Parsed> & { picker: ImagePicker; maxCount: number }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(bound);
  const images: Attachment[] = field.value;
  const count = images.length + picker.pendingCount;
  const title = t(maxCount > 1 ? 'publish.images' : 'publish.poster');

  return (
    <FormSection
      title={title}
      aside={maxCount > 1 ? leftToRight(`${count} / ${maxCount}`) : t('common.optional')}
    >
      <Field
        unlabelled
        label={title}
        hint={maxCount > 1 ? t('publish.coverHint') : undefined}
        error={fieldState.error?.message}
      >
        {count > 0 && (
          <View className="-mx-1 -mt-1 flex-row flex-wrap">
            {images.map((image) => (
              <Thumbnail
                key={image.key}
                image={image}
                onRemove={() => field.onChange(images.filter(({ key }) => key !== image.key))}
              />
            ))}
            {Array.from({ length: picker.pendingCount }, (_, index) => (
              <Placeholder key={index} />
            ))}
          </View>
        )}
        {count < maxCount && (
          <Button
            kind="outlined"
            icon="image-outline"
            label={t('publish.addImage')}
            onPress={() => picker.pick(maxCount - count)}
          />
        )}
      </Field>
    </FormSection>
  );
}
