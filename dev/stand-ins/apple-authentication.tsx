import axios from 'axios';
import { AppleAuthenticationUserDetectionStatus } from 'expo-apple-authentication';
import { Button } from '@/components/ui/button';
import { useLook } from '@/hooks/look';
import type { AppleAuthenticationModule } from '@/lib/device/apple-sign-in';
import type { Ports } from '@/lib/ports';

// On a phone, iOS provides the button's label.
const labels = {
  en: 'Continue with Apple',
  fr: 'Continuer avec Apple',
  ar: 'المتابعة باستخدام Apple',
};

function FakeAppleButton({ onPress }: { onPress: () => void }) {
  const { locale } = useLook();
  return <Button kind="outlined" icon="logo-apple" label={labels[locale]} onPress={onPress} />;
}

/** A fake of expo-apple-authentication that gets its credential from the fake Apple server. */
export function createFakeAppleModule(server: Ports['server']): AppleAuthenticationModule {
  return {
    AppleAuthenticationButton: FakeAppleButton,

    async signInAsync(options) {
      const response = await axios.post<{ identityToken: string; authorizationCode: string }>(
        '/dev/apple-credential',
        undefined,
        { ...server, params: { nonce: options?.nonce } },
      );
      return {
        ...response.data,
        user: 'local-apple-user',
        state: null,
        email: null,
        realUserStatus: AppleAuthenticationUserDetectionStatus.LIKELY_REAL,
        fullName: {
          givenName: 'Nadia',
          familyName: 'Mernissi',
          middleName: null,
          namePrefix: null,
          nameSuffix: null,
          nickname: null,
        },
      };
    },
  };
}
