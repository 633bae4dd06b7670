import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasStatusConflict, type Applicant } from '@tanawub/shared/register';
import { leftToRight } from '@tanawub/shared/spelling';
import { useMemberDetails } from '@/hooks/members';
import { joinWithDots } from '@/lib/names';
import { Avatar, IconTile } from '../ui/avatar';
import { RowCard } from '../ui/card';
import { Chip } from '../ui/chip';
import { ChoiceRow, LinkRow } from '../ui/row';

interface Props {
  applicant: Applicant;
  /** Whether the applicant is selected for linking to `applicant.exactMatch`. */
  isSelected: boolean;
  onToggle: () => void;
}

export function ApplicantCard({ applicant, isSelected, onToggle }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDetails = useMemberDetails();
  const { fullName, memberStatus, service, hospital, email, exactMatch } = applicant;
  const profile = joinWithDots(t(`members.${memberStatus}Short`), service, hospital);
  return (
    <RowCard stripe={applicant.status === 'pending' && 'waiting'} className="mb-2">
      <LinkRow
        title={fullName}
        titleAccessory={
          applicant.hasSuspendedMatch && <Chip tint="red" label={t('users.suspendedMatch')} />
        }
        detail={`${profile}\n${leftToRight(email)}`}
        leading={<Avatar name={fullName} kind={isSelected ? 'marked' : 'plain'} />}
        onPress={() => navigation.navigate('Applicant', { account: applicant })}
      />
      {exactMatch && (
        <ChoiceRow
          several
          title={t('users.linkTo', { name: exactMatch.fullName })}
          titleAccessory={
            hasStatusConflict(applicant, exactMatch) && (
              <Chip tint="gold" icon="alert-circle" label={t('users.statusDiffers')} />
            )
          }
          detail={formatDetails(exactMatch)}
          leading={<IconTile icon="link-outline" tint={isSelected ? 'raised' : 'green'} />}
          chosen={isSelected}
          onPress={onToggle}
        />
      )}
    </RowCard>
  );
}
