import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Storage } from 'expo-sqlite/kv-store';
import { AppState } from 'react-native';
import { createDevicePorts } from '@/lib/device';
import { createPollingPush, type DevPorts, type LocalNotification } from './stand-ins/polling-push';

const CHANNEL_ID = 'swaps';

/** On a phone: the real adapters, and the polling channel with the phone's own notifications. */
export function createPhonePorts(): DevPorts {
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  const ports = createDevicePorts(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`);

  const push = createPollingPush(ports.server, {
    storage: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
    },
    async requestPermission() {
      if (AppState.currentState === 'background') return;
      // Android 13 asks for permission only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Tanawub',
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.requestPermissionsAsync();
    },
    showNotification: (notification) =>
      Notifications.scheduleNotificationAsync({
        content: { title: notification.title, body: notification.body, data: { notification } },
        trigger: { channelId: CHANNEL_ID },
      }),
  });

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the reload that follows a change of language would repeat the tap.
    Notifications.clearLastNotificationResponse();
    push.handleTap(notification.request.content.data?.notification as LocalNotification);
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return { ...ports, push };
}
