import type { Logger } from 'pino';
import type { AppleClient } from './config/apple';
import type { MediaStore } from './config/media-store';
import type { Zone } from './config/zone';
import type { ChangeListener } from './db/change-listener';
import type { Database } from './db/connection';
import type { WaitQueue } from './db/wait-queue';
import type { Mailer } from './mail/mailer';

/** The dependencies of the routes, services and jobs. */
export interface Context {
  db: Database;
  /** Serializes the writes that need the same lock, before they take a connection. */
  writeQueue: WaitQueue;
  changeListener: ChangeListener;
  clock: () => Date;
  zone: Zone;
  mailer: Mailer;
  media: MediaStore;
  /** Absent when Apple sign-in is not configured. */
  apple?: AppleClient;
  log: Logger;
}
