import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MemberWithAccount } from '@tanawub/shared/register';
import { leftToRight } from '@tanawub/shared/spelling';
import { useGroup } from '@/hooks/members';
import { groupTitle } from '@/lib/names';
import { Avatar } from '../ui/avatar';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { AccountChip } from './account-chip';

interface Props {
  member: MemberWithAccount;
  /** Without it, the status takes the place of the group. */
  showsGroup: boolean;
}

export function MemberRow({ member, showsGroup }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const group = useGroup(member.groupId);
  return (
    <Row
      testID="member-row"
      title={member.fullName}
      titleAccessory={<AccountChip account={member.account} isSuspended={member.suspended} />}
      detail={showsGroup ? groupTitle(group) : t(`members.${member.memberStatus}`)}
      leading={<Avatar name={member.fullName} />}
      trailing={
        member.memberNumber !== null && (
          <Text variant="small" tone="muted" direction="ltr" className="max-w-[35%]">
            {leftToRight(member.memberNumber)}
          </Text>
        )
      }
      onPress={() => navigation.navigate('Member', { memberId: member.id, initialMember: member })}
    />
  );
}
