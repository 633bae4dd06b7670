import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { statusOn, type MemberCard } from '@tanawub/shared/cards';
import { MembersOnly } from '@/components/account/members-only';
import { TabPage } from '@/components/account/tab-page';
import { ActiveCard } from '@/components/cards/member-card';
import { RequestForm } from '@/components/cards/request-form';
import { Card } from '@/components/ui/card';
import { Scroll } from '@/components/ui/page';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useOwnCard } from '@/hooks/cards';
import { useRefreshOnFocus } from '@/hooks/server';
import { useDateFormatter, useToday } from '@/hooks/time';

const icons = {
  requested: 'hourglass-outline',
  rejected: 'close-circle-outline',
  expired: 'time-outline',
  revoked: 'ban-outline',
} as const;

interface InactiveProps {
  member: ActiveMember;
  card: MemberCard;
  status: keyof typeof icons;
}

function InactiveCard({ member, card, status }: InactiveProps) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const [again, setAgain] = useState(false);
  if (again) return <RequestForm member={member} memberNumber={card.memberNumber} />;

  const day = words.day(card.validUntil ?? words.wall(card.requestedAt).day, 'longDate');
  const text = card.rejectReason
    ? t('cards.because', { reason: card.rejectReason })
    : t(`cards.${status}Text`, { day });
  const waiting = status === 'requested';
  const action = waiting
    ? undefined
    : { label: t('cards.requestAgain'), onPress: () => setAgain(true) };
  return (
    <Card stripe={waiting && 'waiting'}>
      <EmptyState
        icon={icons[status]}
        tint={waiting ? 'gold' : 'red'}
        title={t(`cards.${status}`)}
        text={text}
        action={action}
      />
    </Card>
  );
}

function OwnCard({ member }: { member: ActiveMember }) {
  const { t } = useTranslation();
  const today = useToday();
  const { query, photo, secret } = useOwnCard();
  const card = query.data?.card;
  const status = card && statusOn(card, today);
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
