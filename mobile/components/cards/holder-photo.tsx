import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardPhoto } from '@/hooks/cards';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Picture } from '../ui/picture';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

interface Props {
  photoKey: string | null;
  /** Sets the width and the minimum height. */
  className: string;
}

/** The photo that an officer compares with a person. Its colours are the same in both themes. */
export function HolderPhoto({ photoKey, className }: Props) {
  const { t } = useTranslation();
  const { data: photo, isError, isFetching, refetch } = useCardPhoto(photoKey);

  function renderContent() {
    if (photo) {
      return (
        <Picture
          source={photo}
          cachePolicy="none"
          alt={t('cards.photo')}
          className="absolute inset-0"
        />
      );
    }
    if (isFetching) return <Spinner tone="inkMuted" />;
    if (!isError) return <Icon name="person" size={64} tone="inkMuted" />;
    return (
      <>
        <Icon name="image-outline" size={28} tone="ink" />
        <Text role="alert" variant="small" weight="medium" tone="ink" align="center">
          {t('cards.photoFailed')}
        </Text>
        <Button
          compact
          kind="fixed"
          label={t('common.retry')}
          onPress={refetch}
          className="self-stretch"
        />
      </>
    );
  }

  return (
    <View
      className={clsx(
        'items-center justify-center gap-2 self-center overflow-hidden rounded-card bg-line p-3',
        className,
      )}
    >
      {renderContent()}
    </View>
  );
}
