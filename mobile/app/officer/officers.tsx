import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountSummary, MemberWithAccount } from '@tanawub/shared/register';
import { leftToRight } from '@tanawub/shared/spelling';
import { AccountChip } from '@/components/members/account-chip';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { CardList } from '@/components/ui/list';
import { Hint } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { PickerSheet, type PickerProps } from '@/components/ui/picker-sheet';
import { LinkRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Loaded } from '@/components/ui/states';
import { useMemberSearch } from '@/hooks/register';
import { useUser } from '@/hooks/runtime';
import { useOfficers } from '@/hooks/users';
import type { ScreenProps } from '@/lib/routes';

function ActiveMemberPicker(pickerProps: PickerProps<MemberWithAccount>) {
  const { t } = useTranslation();
  const listProps = useMemberSearch({ account: 'active' });
  return (
    <PickerSheet
      {...pickerProps}
      {...listProps}
      title={t('users.addOfficer')}
      describeItem={({ fullName, account }) => ({
        title: fullName,
        detail: leftToRight(account?.email ?? ''),
      })}
    />
  );
}

export function OfficersScreen({ navigation }: ScreenProps<'Officers'>) {
  const { t } = useTranslation();
  const ownId = useUser()?.id;
  const query = useOfficers();
  const [isPicking, setIsPicking] = useState(false);

  function openOfficer(account: AccountSummary) {
    if (account.memberId) navigation.navigate('MemberAccount', { memberId: account.memberId });
    else navigation.navigate('Applicant', { account });
  }

  const footer = (
    <Button icon="add" label={t('users.addOfficer')} onPress={() => setIsPicking(true)} />
  );

  return (
    <StackPage title={t('users.officers')} footer={footer}>
      <Loaded query={query}>
        {(officers) => (
          <CardList
            items={officers}
            onRefresh={query.refetch}
            header={<Section first title={t('users.officersText')} />}
            footer={<Hint text={t('users.addOfficerHint')} className="pt-3" />}
            draw={(account) => (
              <LinkRow
                title={account.fullName}
                titleAccessory={account.status === 'suspended' && <AccountChip account={account} />}
                detail={leftToRight(account.email)}
                leading={
                  <Avatar
                    name={account.fullName}
                    kind={account.id === ownId ? 'marked' : 'plain'}
                  />
                }
                trailing={account.id === ownId && <Chip tint="green" label={t('roster.you')} />}
                onPress={() => openOfficer(account)}
              />
            )}
          />
        )}
      </Loaded>
      {isPicking && (
        <ActiveMemberPicker
          onChoose={({ id }) => navigation.navigate('MemberAccount', { memberId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </StackPage>
  );
}
