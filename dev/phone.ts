import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Storage } from 'expo-sqlite/kv-store';
import { createDevicePorts } from '@/lib/device';
import type { Ports } from '@/lib/ports';
import { createPollingPush, type Notice } from './stand-ins/polling-push';

/** On a phone: the real adapters, and the polling channel with the phone's own notifications. */
export function phonePorts(): Ports {
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  const ports = createDevicePorts(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`);
  const channelId = 'swaps';

  const push = createPollingPush(ports.server, {
    recall: (key) => Storage.getItemSync(key),
    remember: (key, value) => Storage.setItemSync(key, value),
    async prepare() {
      // Android 13 asks for permission only once a channel exists.
      await Notifications.setNotificationChannelAsync(channelId, {
        name: 'Tanawub',
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.requestPermissionsAsync();
    },
    raise: (notice) =>
      Notifications.scheduleNotificationAsync({
        content: { title: notice.title, body: notice.body, data: { notice } },
        trigger: { channelId },
      }),
  });

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  Notifications.addNotificationResponseReceivedListener(({ notification }) =>
    push.tap(notification.request.content.data?.notice as Notice),
  );
  return { ...ports, push };
}
