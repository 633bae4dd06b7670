import type { CreateAxiosDefaults } from 'axios';
import type { PickedFile } from '../api/upload';
import type { AppleSignIn } from './apple-sign-in';
import type { BackgroundTask } from './background-task';
import type { Brightness } from './brightness';
import type { CalendarPort } from './calendar';
import type { Database } from './database';
import type { DocumentViewer } from './document-viewer';
import type { Files } from './files';
import type { PushChannel } from './push-channel';
import type { SecureStore } from './secure-store';
import type { ShareFile } from './share-file';

/** What an entry point hands to the app: all that only a phone, or only one build, can provide. */
export interface Ports {
  server: Pick<CreateAxiosDefaults, 'adapter'> & {
    baseURL: string;
    /** Returns what this platform's FormData takes as a file. */
    createFilePart(file: PickedFile): Promise<Blob>;
  };
  openDatabase(): Promise<Database>;
  secureStore: SecureStore;
  calendar: CalendarPort;
  backgroundTask: BackgroundTask;
  brightness: Brightness;
  files: Files;
  shareFile: ShareFile;
  DocumentViewer: DocumentViewer;
  /** Opens the app's page in the system's settings, where a refused permission can be granted. */
  openSystemSettings(): void;
  /** Lays the app out in a direction. On a phone that takes a restart, if `mayRestart` allows. */
  setDirection(direction: 'ltr' | 'rtl', mayRestart: boolean): void;
  /** Calls back when the phone gains or loses its network. Returns the way to stop. */
  watchNetwork(listener: () => void): () => void;
  /** The prefix of the links that open this app. Absent where no link can. */
  linkPrefix?: string;
  /** Absent on Android. */
  appleSignIn?: AppleSignIn;
  push?: PushChannel;
}
