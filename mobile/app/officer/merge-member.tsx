import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberWithAccount } from '@tanawub/shared/register';
import { PersonCard } from '@/components/members/person-card';
import { RecordChoice } from '@/components/members/record-choice';
import { RowCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { FormPage } from '@/components/ui/form-page';
import { Notice } from '@/components/ui/notice';
import { Scroll } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Loaded } from '@/components/ui/states';
import { useMemberDetails } from '@/hooks/members';
import { useMergeMember, useSimilarMembers } from '@/hooks/register';
import type { ScreenProps } from '@/lib/routes';

/** Merges two records of one person. If `member` has an account, it is the one that is kept. */
export function MergeMemberScreen({ navigation, route }: ScreenProps<'MergeMember'>) {
  const { t } = useTranslation();
  const { member } = route.params;
  const hasAccount = member.account !== null;
  const formatDetails = useMemberDetails();
  const similarQuery = useSimilarMembers(member.fullName);
  const mergeMutation = useMergeMember();
  const [other, setOther] = useState<MemberWithAccount>();
  const [source, target] = hasAccount ? [other, member] : [member, other];
  const isMergeable = ({ id, account }: MemberWithAccount) =>
    id !== member.id && !(hasAccount && account);
  const isReady = source !== undefined && target !== undefined && source.id !== target.id;

  function openMergedRecord() {
    const merged = mergeMutation.data;
    if (merged) navigation.popTo('Member', { memberId: merged.id, initialMember: merged });
  }

  return (
    <FormPage
      title={t('register.merge')}
      dirty={false}
      done={mergeMutation.isSuccess}
      onDone={openMergedRecord}
      blocked={!isReady && t('register.chooseOtherRecord')}
      warnings={isReady && <Notice text={t('register.mergeEffects')} />}
      submit={{
        label: t('register.merge'),
        icon: 'git-merge-outline',
        busy: mergeMutation.isPending,
        onPress: () => isReady && mergeMutation.mutate({ id: source.id, intoId: target.id }),
      }}
    >
      <Scroll>
        <PersonCard name={member.fullName} lines={[formatDetails(member)]} />
        <Section title={t('register.samePersonAs')}>
          <Loaded query={similarQuery} className="">
            {(similarMembers) => (
              <RecordChoice
                suggestions={similarMembers.filter(isMergeable)}
                groupId={member.groupId}
                withoutAccount={hasAccount}
                selection={other}
                onSelect={setOther}
              />
            )}
          </Loaded>
        </Section>
        {isReady && (
          <Section title={t('register.mergeResult')}>
            <RowCard>
              <Row
                title={target.fullName}
                titleAccessory={<Chip tint="green" label={t('register.kept')} />}
                detail={formatDetails({
                  ...target,
                  memberNumber: target.memberNumber ?? source.memberNumber,
                })}
              />
              <Row
                title={source.fullName}
                titleAccessory={<Chip tint="red" label={t('register.removed')} />}
                detail={formatDetails(source)}
              />
            </RowCard>
          </Section>
        )}
      </Scroll>
    </FormPage>
  );
}
