import type { Session } from '@tanawub/shared/accounts';
import type { SwapStatus } from '@tanawub/shared/swaps';

export interface PushMessage {
  swapId: string;
  /** `pending` is a request received. */
  step: SwapStatus;
  /** True when the user tapped the notification, false when it only arrived. */
  tapped: boolean;
}

export interface PushChannel {
  /** Starts notifying this member. Called at each start, and again when their language changes. */
  register(session: Session): Promise<void>;
  /** Called on sign-out while the session is still valid, and when notifications are off. */
  unregister(): Promise<void>;
  /** The first handler also receives the tap that launched the app. Returns an unsubscriber. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
