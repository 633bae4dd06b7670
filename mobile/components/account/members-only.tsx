import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isActiveMember, type ActiveMember } from '@tanawub/shared/accounts';
import { useUser } from '@/hooks/runtime';
import { Scroll } from '../ui/page';
import { GuestPrompt } from './guest-prompt';
import { StandingNotice } from './standing';
import { TabPage } from './tab-page';

interface Props {
  title: string;
  /** What a guest would gain by signing in. */
  invitation: string;
  children: (member: ActiveMember) => ReactNode;
}

/** Stands in place of a tab for anyone who is not a verified member. */
export function MembersOnly({ title, invitation, children }: Props) {
  const { t } = useTranslation();
  const user = useUser();
  if (isActiveMember(user)) return children(user);
  return (
    <TabPage title={title} subtitle={t('account.membersOnly')}>
      <Scroll>
        {user ? <StandingNotice user={user} /> : <GuestPrompt invitation={invitation} />}
      </Scroll>
    </TabPage>
  );
}
