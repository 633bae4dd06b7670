import {
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  type AppleAuthenticationButton,
  type signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { AppleButtonProps, AppleCredential, AppleSignIn } from '../ports/apple-sign-in';

/** The part of expo-apple-authentication that needs iOS. */
export interface AppleAuthenticationModule {
  AppleAuthenticationButton: typeof AppleAuthenticationButton;
  signInAsync: typeof signInAsync;
}

const buttonSize = { width: '100%', height: 48 } as const;
const buttonStyles = {
  light: AppleAuthenticationButtonStyle.WHITE_OUTLINE,
  dark: AppleAuthenticationButtonStyle.WHITE,
};

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export function createAppleSignIn(appleModule: AppleAuthenticationModule): AppleSignIn {
  function Button({ scheme, onPress }: AppleButtonProps) {
    return (
      <appleModule.AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={buttonStyles[scheme]}
        cornerRadius={12}
        style={buttonSize}
        onPress={onPress}
      />
    );
  }

  async function requestCredential(): Promise<AppleCredential | null> {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode, fullName } = await appleModule.signInAsync({
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
        // The library passes this value to Apple unchanged.
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('signInAsync returned no identityToken or no authorizationCode');
      }
      const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
      return { identityToken, authorizationCode, nonce, fullName: nameParts.join(' ') };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  }

  return { Button, requestCredential };
}
