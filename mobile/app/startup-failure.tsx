import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';

interface Props {
  isRetrying: boolean;
  onRetry: () => void;
}

/** Shown in place of the app when its runtime cannot be created, so it uses none. */
export function StartupFailure({ isRetrying, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView className="flex-1 bg-bg" contentContainerClassName="grow justify-center py-10">
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.startupFailed')}
        text={t('common.startupFailedText')}
      />
      <Button
        label={t('common.retry')}
        busy={isRetrying}
        onPress={onRetry}
        className="min-w-40 self-center"
      />
    </ScrollView>
  );
}
