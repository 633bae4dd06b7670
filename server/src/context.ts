import type { Logger } from 'pino';
import type { AppleClient } from './config/apple';
import type { MediaStore } from './config/media-store';
import type { Zone } from './config/zone';
import type { Database } from './db/connection';
import type { Mailer } from './mail/mailer';

/** All that the routes, services and jobs know of the test server outside them. */
export interface Context {
  db: Database;
  clock: () => Date;
  zone: Zone;
  mailer: Mailer;
  media: MediaStore;
  /** Absent when Apple sign-in is not configured. */
  apple?: AppleClient;
  log: Logger;
}
