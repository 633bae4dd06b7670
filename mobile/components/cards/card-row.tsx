import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CardStatus, ReviewedCard } from '@tanawub/shared/cards';
import { useDateFormatter } from '@/hooks/time';
import { IconTile } from '../ui/avatar';
import { Chip, type Tint } from '../ui/chip';
import { LinkRow, Row } from '../ui/row';

const tintsByStatus: Record<CardStatus, Tint> = {
  requested: 'gold',
  active: 'green',
  rejected: 'red',
  expired: 'neutral',
  revoked: 'red',
};

export function CardStatusChip({ status }: { status: CardStatus }) {
  const { t } = useTranslation();
  return (
    <Chip
      tint={tintsByStatus[status]}
      icon={status === 'active' ? 'checkmark' : undefined}
      label={t(`cards.${status}Chip`)}
    />
  );
}

/** The row of a member record that opens its card. `card` is undefined while it loads. */
export function CardRow({ card }: { card?: ReviewedCard | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  if (!card) {
    return (
      <Row
        title={t('cards.review')}
        detail={card === null ? t('cards.notRequested') : '…'}
        leading={<IconTile icon="id-card-outline" tint="neutral" />}
      />
    );
  }
  return (
    <LinkRow
      title={t('cards.review')}
      detail={
        card.validUntil
          ? t('cards.until', { day: dateFormatter.day(card.validUntil, 'longDate') })
          : t('cards.requestedOn', { day: dateFormatter.date(card.requestedAt) })
      }
      leading={<IconTile icon="id-card-outline" />}
      trailing={<CardStatusChip status={card.status} />}
      onPress={() => navigation.navigate('CardReview', { card })}
    />
  );
}
