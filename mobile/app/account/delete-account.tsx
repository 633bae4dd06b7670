import { useTranslation } from 'react-i18next';
import { useRemovalOffer } from '@/components/calendar/removal-offer';
import { IconTile } from '@/components/ui/avatar';
import { RowCard } from '@/components/ui/card';
import { ConfirmedButton } from '@/components/ui/confirmed-button';
import { DisabledReason } from '@/components/ui/notice';
import { Scroll, StackPage } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useDeleteAccount } from '@/hooks/account';
import { useOfflineReason } from '@/hooks/runtime';

const erasedItems = [
  { key: 'profile', icon: 'person-outline' },
  { key: 'notes', icon: 'document-text-outline' },
  { key: 'swaps', icon: 'swap-horizontal-outline' },
  { key: 'registrations', icon: 'ticket-outline' },
  { key: 'card', icon: 'id-card-outline' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const calendarRemoval = useRemovalOffer();
  const deleteMutation = useDeleteAccount(calendarRemoval.removeIfAsked);

  const footer = (
    <>
      {offlineReason && <DisabledReason text={offlineReason} />}
      <ConfirmedButton
        icon="trash-outline"
        label={t('deletion.submit')}
        warning={t('deletion.warning')}
        details={calendarRemoval.offer}
        busy={deleteMutation.isPending}
        onPress={deleteMutation.mutate}
      />
    </>
  );

  return (
    <StackPage title={t('deletion.title')} footer={footer}>
      <Scroll>
        <Section first title={t('deletion.erased')}>
          <RowCard>
            {erasedItems.map(({ key, icon }) => (
              <Row
                key={key}
                title={t(`deletion.${key}`)}
                detail={t(`deletion.${key}Text`)}
                leading={<IconTile icon={icon} tint="red" />}
              />
            ))}
          </RowCard>
        </Section>
        <Section title={t('deletion.retained')}>
          <RowCard>
            <Row
              title={t('deletion.record')}
              detail={t('deletion.recordText')}
              leading={<IconTile icon="calendar-outline" />}
            />
          </RowCard>
        </Section>
      </Scroll>
    </StackPage>
  );
}
