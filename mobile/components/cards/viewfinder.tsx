import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { useRuntime } from '@/hooks/runtime';
import { IconButton } from '../ui/button';
import { Spinner } from '../ui/spinner';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';

const onlyQrCodes = { barcodeTypes: ['qr' as const] };

interface Props {
  checking: boolean;
  /** Called for every frame that holds a code. */
  onCode: (payload: string) => void;
}

function Camera({ checking, onCode }: Props) {
  const { t } = useTranslation();
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState(false);
  const inView = useIsFocused();
  if (failed) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={t('cards.cameraFailed')}
        action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
      />
    );
  }

  return (
    <View className="mx-4 mb-4 mt-1 flex-1 items-center justify-between overflow-hidden rounded-sheet bg-night p-5">
      {inView && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={onlyQrCodes}
          onBarcodeScanned={({ data }) => onCode(data)}
          onMountError={() => setFailed(true)}
        />
      )}
      <View className="rounded-control bg-night px-3 py-2">
        <Text weight="medium" tone="paper" align="center">
          {t(checking ? 'cards.checking' : 'cards.aim')}
        </Text>
      </View>
      <View className="h-60 w-60 items-center justify-center rounded-sheet border-4 border-hero-gold">
        {checking && <Spinner tone="heroGold" />}
      </View>
      <IconButton
        shape="round"
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        label={t(torch ? 'cards.torchOff' : 'cards.torchOn')}
        onPress={() => setTorch(!torch)}
      />
    </View>
  );
}

/** The camera, or the way to allow it. */
export function Viewfinder(props: Props) {
  const { t } = useTranslation();
  const { ports } = useRuntime();
  const [permission, request, reread] = useCameraPermissions();
  const granted = permission?.granted;

  useEffect(() => {
    if (granted) return;
    const returning = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void reread(),
    );
    return () => returning.remove();
  }, [granted, reread]);

  if (!permission) return null;
  if (granted) return <Camera {...props} />;
  const action = permission.canAskAgain
    ? { label: t('cards.allowCamera'), onPress: request }
    : { label: t('common.openSettings'), onPress: ports.openSystemSettings };
  const title = t(permission.status === 'denied' ? 'cards.cameraDenied' : 'cards.cameraNeeded');
  return (
    <EmptyState icon="camera-outline" title={title} text={t('cards.cameraText')} action={action} />
  );
}
