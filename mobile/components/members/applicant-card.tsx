import { useTranslation } from 'react-i18next';
import type { Applicant } from '@tanawub/shared/register';
import { leftToRight } from '@tanawub/shared/spelling';
import { useMemberDetails } from '@/hooks/members';
import { joinWithDots } from '@/lib/names';
import { Avatar, IconTile } from '../ui/avatar';
import { RowCard } from '../ui/card';
import { ChoiceRow, LinkRow } from '../ui/row';

interface Props {
  applicant: Applicant;
  /** Whether the applicant is selected for linking to `applicant.exactMatch`. */
  isSelected: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export function ApplicantCard({ applicant, isSelected, onToggle, onOpen }: Props) {
  const { t } = useTranslation();
  const formatDetails = useMemberDetails();
  const { fullName, service, hospital, email, exactMatch } = applicant;
  return (
    <RowCard className="mb-2">
      <LinkRow
        title={fullName}
        detail={`${joinWithDots(service, hospital)}\n${leftToRight(email)}`}
        leading={<Avatar name={fullName} />}
        onPress={onOpen}
      />
      {exactMatch && (
        <ChoiceRow
          several
          title={t('users.linkTo', { name: exactMatch.fullName })}
          detail={formatDetails(exactMatch)}
          leading={<IconTile icon="link-outline" tint={isSelected ? 'raised' : 'green'} />}
          chosen={isSelected}
          onPress={onToggle}
        />
      )}
    </RowCard>
  );
}
