import type { ComponentType } from 'react';
import type { AppleSignInInput } from '@tanawub/shared/accounts';

export type AppleCredential = Omit<AppleSignInInput, 'locale'>;

export interface AppleButtonProps {
  scheme: 'light' | 'dark';
  onPress: () => void;
}

export interface AppleSignIn {
  /** Apple's own button, which the App Store guidelines require. */
  Button: ComponentType<AppleButtonProps>;
  /** Shows Apple's dialog. Resolves with null if the user cancels it. */
  requestCredential(): Promise<AppleCredential | null>;
}
