import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEnter } from '@/hooks/account';
import { useLook } from '@/hooks/look';
import { signInWithApple } from '@/lib/api/accounts';
import { showToast } from '@/lib/feedback';
import { formatError } from '@/lib/i18n';
import type { AppleSignIn } from '@/lib/ports/apple-sign-in';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

export function AppleButton({ appleSignIn }: { appleSignIn: AppleSignIn }) {
  const { t } = useTranslation();
  const { scheme, locale } = useLook();
  const signInMutation = useEnter(signInWithApple);

  // Apple's dialog is outside the mutation, so that an automatic retry does not show it again.
  async function handlePress() {
    try {
      const credential = await appleSignIn.requestCredential();
      if (credential) await signInMutation.mutateAsync({ ...credential, locale });
    } catch (error) {
      showToast('error', formatError(error));
    }
  }

  return (
    <View className="-mt-1.5 gap-2.5">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="small" tone="muted">
          {t('account.or')}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <View className="min-h-12 justify-center">
        {signInMutation.isPending ? (
          <Spinner />
        ) : (
          <appleSignIn.Button scheme={scheme} onPress={() => void handlePress()} />
        )}
      </View>
    </View>
  );
}
