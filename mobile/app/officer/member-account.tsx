import { useTranslation } from 'react-i18next';
import { leftToRight } from '@tanawub/shared/spelling';
import { AccountActions } from '@/components/members/account-actions';
import { AccountChip } from '@/components/members/account-chip';
import { PersonCard } from '@/components/members/person-card';
import { Scroll, StackPage } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { Loaded } from '@/components/ui/states';
import { useMemberRecord } from '@/hooks/register';
import type { ScreenProps } from '@/lib/routes';

/** The account that is linked to a member record, and the officer's actions on it. */
export function MemberAccountScreen({ navigation, route }: ScreenProps<'MemberAccount'>) {
  const { t } = useTranslation();
  const query = useMemberRecord(route.params.memberId);
  return (
    <StackPage title={t('settings.account')}>
      <Loaded query={query}>
        {({ fullName, account }) => (
          <Scroll>
            <PersonCard
              name={fullName}
              lines={account ? [leftToRight(account.email)] : []}
              action={<AccountChip showsVerified account={account} />}
            />
            {account && (
              <Section title={t('users.access')}>
                <AccountActions
                  isLinked
                  account={account}
                  fullName={fullName}
                  onSuccess={navigation.goBack}
                />
              </Section>
            )}
          </Scroll>
        )}
      </Loaded>
    </StackPage>
  );
}
