import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MemberWithAccount } from '@tanawub/shared/register';
import { leftToRight } from '@tanawub/shared/spelling';
import { AccountActions } from '@/components/members/account-actions';
import { AccountChip } from '@/components/members/account-chip';
import { PersonCard } from '@/components/members/person-card';
import { IconTile } from '@/components/ui/avatar';
import { Card, RowCard } from '@/components/ui/card';
import { Scroll, StackPage } from '@/components/ui/page';
import { LinkRow, Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Loaded } from '@/components/ui/states';
import { useGroup, useMemberDetails } from '@/hooks/members';
import { useMemberRecord } from '@/hooks/register';
import { groupTitle } from '@/lib/names';
import type { ScreenProps } from '@/lib/routes';

function MemberDetails({ member }: { member: MemberWithAccount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fullName, account } = member;
  const group = useGroup(member.groupId);
  const formatDetails = useMemberDetails(member.groupId);

  return (
    <Scroll>
      <PersonCard name={fullName} lines={[formatDetails(member)]} />
      <Section title={t('members.record')}>
        <RowCard>
          <Row
            title={groupTitle(group)}
            detail={group?.hospital}
            leading={<IconTile icon="business-outline" />}
          />
          <LinkRow
            title={t('register.editMember')}
            leading={<IconTile icon="create-outline" />}
            onPress={() => navigation.navigate('MemberForm', { member })}
          />
        </RowCard>
      </Section>
      <Section title={t('settings.account')}>
        <Card className="mb-2">
          <Row
            title={t(account ? 'account.email' : 'register.noneFilter')}
            titleAccessory={account && <AccountChip account={account} />}
            detail={account ? leftToRight(account.email) : t('register.noAccountText')}
            leading={<IconTile icon="mail-outline" tint={account ? 'green' : 'neutral'} />}
          />
        </Card>
        {account && <AccountActions isLinked account={account} fullName={fullName} />}
      </Section>
    </Scroll>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { t } = useTranslation();
  const { memberId, initialMember } = route.params;
  const { data = initialMember, error, refetch } = useMemberRecord(memberId);
  return (
    <StackPage title={t('members.member')}>
      <Loaded query={{ data, error, refetch }}>
        {(member) => <MemberDetails member={member} />}
      </Loaded>
    </StackPage>
  );
}
