import { useTranslation } from 'react-i18next';
import type { AccountSummary } from '@tanawub/shared/register';
import { leftToRight } from '@tanawub/shared/spelling';
import { AccountChip } from '@/components/members/account-chip';
import { Avatar } from '@/components/ui/avatar';
import { CardList } from '@/components/ui/list';
import { Hint } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { LinkRow } from '@/components/ui/row';
import { Loaded } from '@/components/ui/states';
import { useOfficers } from '@/hooks/users';
import type { ScreenProps } from '@/lib/routes';

export function OfficersScreen({ navigation }: ScreenProps<'Officers'>) {
  const { t } = useTranslation();
  const query = useOfficers();

  function openOfficer(account: AccountSummary) {
    if (account.memberId) navigation.navigate('Member', { memberId: account.memberId });
    else navigation.navigate('Applicant', { account });
  }

  return (
    <StackPage title={t('users.officers')}>
      <Loaded query={query}>
        {(officers) => (
          <CardList
            items={officers}
            onRefresh={query.refetch}
            footer={<Hint text={t('users.addOfficerHint')} className="pt-3" />}
            draw={(account) => (
              <LinkRow
                title={account.fullName}
                titleAccessory={account.status === 'suspended' && <AccountChip account={account} />}
                detail={leftToRight(account.email)}
                leading={<Avatar name={account.fullName} />}
                onPress={() => openOfficer(account)}
              />
            )}
          />
        )}
      </Loaded>
    </StackPage>
  );
}
