import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/ui/button';
import { Direction } from '@/components/ui/direction';
import { LightStatusBar } from '@/components/ui/page';
import { MediaPicture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useLook } from '@/hooks/look';
import type { ScreenProps } from '@/lib/routes';

/** Images over the whole screen: swipe between them, pinch or double-tap to zoom. */
export function PhotosScreen({ navigation, route }: ScreenProps<'Photos'>) {
  const { t } = useTranslation();
  const { imageKeys, index: initialIndex, restricted } = route.params;
  const { top, bottom } = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [index, setIndex] = useState(initialIndex);

  // Gallery only supports a left-to-right layout, so `imageKeys` is reversed for right-to-left.
  const reversed = useLook().direction === 'rtl';
  const mirrorIndex = (value: number) => (reversed ? imageKeys.length - 1 - value : value);

  function showAdjacentImage(offset: 1 | -1) {
    const nextIndex = (index + offset + imageKeys.length) % imageKeys.length;
    gallery.current?.setIndex(mirrorIndex(nextIndex));
  }

  return (
    <View className="flex-1 bg-night" style={{ paddingTop: top, paddingBottom: bottom }}>
      <LightStatusBar />
      <View className="p-1">
        <IconButton
          icon="close"
          tone="paper"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
      <Direction
        of="ltr"
        testID="photos"
        className="flex-1"
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        {frame && (
          <GestureHandlerRootView>
            <Gallery
              ref={gallery}
              data={reversed ? [...imageKeys].reverse() : imageKeys}
              initialIndex={mirrorIndex(initialIndex)}
              windowSize={3}
              onIndexChange={(galleryIndex) => setIndex(mirrorIndex(galleryIndex))}
              renderItem={(key) => (
                <View pointerEvents="none" style={{ width: frame.width, height: frame.height }}>
                  <MediaPicture
                    mediaKey={key}
                    size="full"
                    restricted={restricted}
                    contentFit="contain"
                    className="flex-1"
                  />
                </View>
              )}
            />
          </GestureHandlerRootView>
        )}
      </Direction>
      {imageKeys.length > 1 && (
        <View className="flex-row items-center justify-between p-2">
          <IconButton
            icon="chevron-back"
            tone="paper"
            label={t('news.previousPhoto')}
            onPress={() => showAdjacentImage(-1)}
          />
          <Text weight="medium" tone="paper">
            {t('news.photoOf', { place: String(index + 1), total: String(imageKeys.length) })}
          </Text>
          <IconButton
            icon="chevron-forward"
            tone="paper"
            label={t('news.nextPhoto')}
            onPress={() => showAdjacentImage(1)}
          />
        </View>
      )}
    </View>
  );
}
