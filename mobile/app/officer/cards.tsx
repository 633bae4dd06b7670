import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cardFilterStatuses, type CardFilter, type ReviewedCard } from '@tanawub/shared/cards';
import { leftToRight } from '@tanawub/shared/spelling';
import { RenewalsBanner } from '@/components/cards/renewals-banner';
import { Chip } from '@/components/ui/chip';
import { StackPage } from '@/components/ui/page';
import { MediaPicture } from '@/components/ui/picture';
import { LinkRow } from '@/components/ui/row';
import { SearchedList } from '@/components/ui/searched-list';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState } from '@/components/ui/states';
import { useCards } from '@/hooks/cards';
import { useSearchText } from '@/hooks/paging';
import { useReviewCounts } from '@/hooks/users';
import { joinWithDots } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

function CardChip({ card }: { card: ReviewedCard }) {
  const { t } = useTranslation();
  if (card.memberNumber !== (card.holder.memberNumber ?? ''))
    return <Chip tint="gold" icon="alert-circle" label={t('cards.checkNumber')} />;
  const isRenewal = card.status === 'requested' && card.renewedCardId !== null;
  return isRenewal && <Chip tint="neutral" label={t('cards.renewal')} />;
}

function Cards({ status }: Pick<CardFilter, 'status'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { q, field } = useSearchText();
  return (
    <SearchedList
      search={{ ...field, label: t('members.search') }}
      query={useCards({ status, q })}
      listHeader={status === 'requested' && !q ? <RenewalsBanner /> : undefined}
      empty={<EmptyState icon="id-card-outline" title={t(`cards.${status}None`)} />}
      draw={(card) => (
        <LinkRow
          title={card.holder.fullName}
          detail={joinWithDots(
            card.memberNumber && leftToRight(card.memberNumber),
            card.group.service,
          )}
          leading={
            <MediaPicture
              restricted
              mediaKey={card.photoKey}
              size="thumb"
              className="h-[55px] w-11 rounded-tile bg-fill"
            />
          }
          titleAccessory={<CardChip card={card} />}
          onPress={() => navigation.navigate('CardReview', { card })}
        />
      )}
    />
  );
}

export function CardsScreen({ route }: ScreenProps<'Cards'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(route.params?.status ?? 'requested');
  const reviewCounts = useReviewCounts();
  const counts = {
    requested: reviewCounts?.cardRequestCount,
    active: undefined,
    duplicate: reviewCounts?.duplicateNumberCount,
  };
  const options = cardFilterStatuses
    .filter((value) => value !== 'duplicate' || value === status || counts.duplicate)
    .map((value) => ({ value, label: t(`cards.${value}Tab`), count: counts[value] }));
  return (
    <StackPage title={t('cards.queue')}>
      <Segmented options={options} value={status} onChange={setStatus} className="mx-4 mb-2 mt-1" />
      <Cards key={status} status={status} />
    </StackPage>
  );
}
