import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '@/hooks/runtime';
import { Button, type ButtonProps } from './button';
import { DisabledReason } from './notice';

/** A footer button for a file that the server builds, so it is disabled offline. */
export function ShareCsvButton(props: Pick<ButtonProps, 'busy' | 'onPress'>) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  return (
    <>
      {offlineReason && <DisabledReason text={offlineReason} />}
      <Button
        {...props}
        icon="share-outline"
        label={t('publish.shareCsv')}
        disabled={Boolean(offlineReason)}
      />
    </>
  );
}
