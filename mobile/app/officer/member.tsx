import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MemberWithAccount } from '@tanawub/shared/register';
import { leftToRight } from '@tanawub/shared/spelling';
import { CardRow } from '@/components/cards/card-row';
import { AccountChip } from '@/components/members/account-chip';
import { NextShifts } from '@/components/members/next-shifts';
import { PersonCard } from '@/components/members/person-card';
import { Spellings } from '@/components/members/spellings';
import { IconTile } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmedButton } from '@/components/ui/confirmed-button';
import { Notice } from '@/components/ui/notice';
import { Scroll, StackPage } from '@/components/ui/page';
import { LinkRow, Row } from '@/components/ui/row';
import { Loaded } from '@/components/ui/states';
import { useGroup, useMemberDetails } from '@/hooks/members';
import { useDeleteMember, useMemberOverview, useMemberRecord } from '@/hooks/register';
import { useRefreshOnFocus } from '@/hooks/server';
import { groupTitle } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

function AccountRow({ member: { id, account } }: { member: MemberWithAccount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!account) {
    return (
      <Row
        title={t('register.noneFilter')}
        detail={t('register.noAccountText')}
        leading={<IconTile icon="mail-outline" tint="neutral" />}
      />
    );
  }
  return (
    <LinkRow
      title={t('settings.account')}
      detail={leftToRight(account.email)}
      leading={<IconTile icon="mail-outline" />}
      trailing={<AccountChip showsVerified account={account} />}
      onPress={() => navigation.navigate('MemberAccount', { memberId: id })}
    />
  );
}

function MemberDetails({ member }: { member: MemberWithAccount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const group = useGroup(member.groupId);
  const formatDetails = useMemberDetails(member.groupId);
  const overviewQuery = useMemberOverview(member.id);
  const deleteMutation = useDeleteMember();

  const editButton = (
    <Button
      compact
      kind="soft"
      icon="create-outline"
      label={t('register.edit')}
      onPress={() => navigation.navigate('MemberForm', { member })}
    />
  );

  return (
    <Scroll>
      {member.suspended && !member.account && (
        <Notice tint="red" text={t('register.suspendedRecord')} className="mb-2" />
      )}
      <PersonCard name={member.fullName} lines={[formatDetails(member)]} action={editButton}>
        <Row
          title={groupTitle(group)}
          detail={group?.hospital}
          leading={<IconTile icon="people-outline" />}
        />
        <AccountRow member={member} />
        {member.account && <CardRow card={overviewQuery.data?.card} />}
      </PersonCard>
      <Loaded query={overviewQuery} className="mt-5">
        {(overview) => (
          <>
            <NextShifts overview={overview} />
            <Spellings memberId={member.id} spellings={overview.spellings} />
          </>
        )}
      </Loaded>
      <Card className="mt-5">
        <LinkRow
          title={t(member.account ? 'register.mergeWith' : 'register.mergeInto')}
          detail={t('register.mergeHint')}
          leading={<IconTile icon="git-merge-outline" />}
          onPress={() => navigation.navigate('MergeMember', { member })}
        />
      </Card>
      {overviewQuery.data?.isDeletable && (
        <ConfirmedButton
          icon="trash-outline"
          label={t('register.deleteMember')}
          warning={t('register.deleteMemberText', { name: member.fullName })}
          busy={deleteMutation.isPending}
          onPress={() => deleteMutation.mutate(member.id, { onSuccess: navigation.goBack })}
          className="mt-3"
        />
      )}
    </Scroll>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { t } = useTranslation();
  const { memberId, initialMember } = route.params;
  const { data = initialMember, error, refetch } = useMemberRecord(memberId);
  useRefreshOnFocus('members');
  return (
    <StackPage title={t('members.member')}>
      <Loaded query={{ data, error, refetch }}>
        {(member) => <MemberDetails member={member} />}
      </Loaded>
    </StackPage>
  );
}
