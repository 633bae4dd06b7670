import { useTranslation } from 'react-i18next';
import type { ReviewedCard } from '@tanawub/shared/cards';
import { Notice } from '../ui/notice';

/** Compares the number on `card` with the register's. */
export function NumberNotice({ card }: { card: ReviewedCard }) {
  const { t } = useTranslation();
  const { memberNumber, holder, numberOwnerName, status } = card;
  if (memberNumber === holder.memberNumber)
    return <Notice tint="green" icon="checkmark-circle" text={t('cards.numbersMatch')} />;
  if (holder.memberNumber) return <Notice text={t('cards.numbersDiffer')} />;
  if (numberOwnerName)
    return <Notice tint="red" text={t('cards.numberTaken', { name: numberOwnerName })} />;
  return (
    <Notice
      text={t(
        status === 'requested' && memberNumber ? 'cards.numberToRecord' : 'cards.noRegisterNumber',
      )}
    />
  );
}
