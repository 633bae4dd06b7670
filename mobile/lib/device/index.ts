import * as ExpoAppleAuthentication from 'expo-apple-authentication';
import * as ExpoBrightness from 'expo-brightness';
import * as ExpoCalendar from 'expo-calendar';
import { Directory, File, Paths } from 'expo-file-system';
import { addNetworkStateListener } from 'expo-network';
import { Linking, Platform } from 'react-native';
import { APP_LINK_PREFIX } from '@tanawub/shared/notifications';
import type { Ports } from '../ports';
import { createAppleSignIn } from './apple-sign-in';
import { backgroundTask } from './background-task';
import { createBrightnessAdapter } from './brightness';
import { createCalendarAdapter } from './calendar';
import { createDatabaseOpener } from './database';
import { setDirection } from './direction';
import { DocumentViewer } from './document-viewer';
import { createFilePart } from './file-part';
import { createFileAdapter } from './files';
import { secureStore } from './secure-store';
import { shareFile } from './share-file';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

export const createDevicePorts = (baseURL: string): Ports => ({
  server: { baseURL, createFilePart },
  openDatabase: createDatabaseOpener(),
  secureStore,
  calendar: createCalendarAdapter(ExpoCalendar, platform),
  brightness: createBrightnessAdapter(ExpoBrightness, platform),
  files: createFileAdapter<File>({ Directory, File, Paths }),
  shareFile,
  DocumentViewer,
  backgroundTask,
  appleSignIn: platform === 'ios' ? createAppleSignIn(ExpoAppleAuthentication) : undefined,
  openSystemSettings: () => void Linking.openSettings(),
  setDirection,
  linkPrefix: APP_LINK_PREFIX,
  watchNetwork(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
});
