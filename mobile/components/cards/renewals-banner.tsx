import { useTranslation } from 'react-i18next';
import { useApproveRenewals, useRenewalIds } from '@/hooks/cards';
import { IconTile } from '../ui/avatar';
import { Card } from '../ui/card';
import { ConfirmedButton } from '../ui/confirmed-button';
import { Row } from '../ui/row';

/** Approves together the renewals whose photo and number are unchanged. */
export function RenewalsBanner() {
  const { t } = useTranslation();
  const { data: cardIds = [] } = useRenewalIds();
  const approveMutation = useApproveRenewals();
  if (cardIds.length === 0) return null;
  return (
    <Card stripe="waiting" className="mb-3">
      <Row
        title={t('cards.renewalCount', { count: cardIds.length })}
        detail={t('cards.unchanged')}
        leading={<IconTile icon="refresh-outline" />}
      />
      <ConfirmedButton
        compact
        kind="primary"
        label={t('cards.approveRenewals')}
        warning={t('cards.approveRenewalsText')}
        busy={approveMutation.isPending}
        onPress={() => approveMutation.mutate(cardIds)}
        className="mx-4 mb-3 mt-1"
      />
    </Card>
  );
}
