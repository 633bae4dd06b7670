import type { Logger } from 'pino';
import type { AppleClient } from './config/apple';
import type { MediaStore } from './config/media-store';
import type { Zone } from './config/zone';
import type { ChangeListener } from './db/change-listener';
import type { Database, DatabaseOptions } from './db/connection';
import type { WaitQueue } from './db/wait-queue';
import type { Mailer } from './mail/mailer';

/** The dependencies of the routes, services and jobs. */
export interface Context {
  db: Database;
  /** For a worker thread, which opens its own connection. */
  databaseOptions: DatabaseOptions;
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

/** The part of `Context` that a worker thread has too. */
export type DatabaseContext = Pick<Context, 'db' | 'writeQueue' | 'clock' | 'zone'>;
