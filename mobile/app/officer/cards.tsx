import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardFilter } from '@tanawub/shared/cards';
import { leftToRight } from '@tanawub/shared/spelling';
import { Chip } from '@/components/ui/chip';
import { StackPage } from '@/components/ui/page';
import { MediaPicture } from '@/components/ui/picture';
import { LinkRow } from '@/components/ui/row';
import { SearchedList } from '@/components/ui/searched-list';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState } from '@/components/ui/states';
import { useCards } from '@/hooks/cards';
import { useSearchText } from '@/hooks/paging';
import { joinWithDots } from '@/lib/names';

const statuses: CardFilter['status'][] = ['requested', 'active'];

function Cards({ status }: Pick<CardFilter, 'status'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { q, field } = useSearchText();
  return (
    <SearchedList
      search={field}
      query={useCards({ status, q })}
      empty={<EmptyState icon="id-card-outline" title={t(`cards.${status}None`)} />}
      draw={(card) => (
        <LinkRow
          title={card.holder.fullName}
          detail={joinWithDots(leftToRight(card.memberNumber), card.group.service)}
          leading={
            <MediaPicture
              restricted
              mediaKey={card.photoKey}
              size="thumb"
              className="h-[55px] w-11 rounded-tile bg-fill"
            />
          }
          titleAccessory={
            status === 'requested' &&
            card.memberNumber !== card.holder.memberNumber && (
              <Chip tint="gold" label={t('cards.checkNumber')} />
            )
          }
          onPress={() => navigation.navigate('CardReview', { card })}
        />
      )}
    />
  );
}

export function CardsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<CardFilter['status']>('requested');
  return (
    <StackPage title={t('cards.queue')}>
      <Segmented
        options={statuses.map((value) => ({ value, label: t(`cards.${value}Tab`) }))}
        value={status}
        onChange={setStatus}
        className="mx-4 mb-2 mt-1"
      />
      <Cards key={status} status={status} />
    </StackPage>
  );
}
