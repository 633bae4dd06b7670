import { useTranslation } from 'react-i18next';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { getCardStatus } from '@tanawub/shared/cards';
import { MembersOnly } from '@/components/account/members-only';
import { TabPage } from '@/components/account/tab-page';
import { InactiveCard } from '@/components/cards/inactive-card';
import { ActiveCard } from '@/components/cards/member-card';
import { RequestForm } from '@/components/cards/request-form';
import { Scroll } from '@/components/ui/page';
import { Loaded } from '@/components/ui/states';
import { useOwnCard } from '@/hooks/cards';
import { useRefreshOnFocus } from '@/hooks/server';
import { useToday } from '@/hooks/time';

function OwnCard({ member }: { member: ActiveMember }) {
  const { t } = useTranslation();
  const today = useToday();
  const { query, photo, secret } = useOwnCard();
  const card = query.data?.card;
  const status = card && getCardStatus(card, today);
  useRefreshOnFocus('cards');

  function renderBody() {
    if (card && status === 'active') return <ActiveCard {...{ member, card, photo, secret }} />;
    return (
      <Scroll>
        {card && status && status !== 'active' ? (
          <InactiveCard key={card.id} {...{ member, card, status }} />
        ) : (
          <RequestForm member={member} />
        )}
      </Scroll>
    );
  }

  return (
    <TabPage
      title={t('cards.title')}
      subtitle={t(status === 'active' ? 'cards.brightened' : 'cards.subtitle')}
    >
      <Loaded query={query}>{renderBody}</Loaded>
    </TabPage>
  );
}

export function CardScreen() {
  const { t } = useTranslation();
  return (
    <MembersOnly title={t('cards.title')} invitation={t('cards.invitation')}>
      {(member) => <OwnCard member={member} />}
    </MembersOnly>
  );
}
