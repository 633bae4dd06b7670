import { useTranslation } from 'react-i18next';
import { memberStatuses, type MemberStatus } from '@tanawub/shared/members';
import { RowCard } from '../ui/card';
import { ChoiceRow, Row } from '../ui/row';

interface Props {
  title: string;
  /** The status in the applicant's profile. The record has the other one. */
  declaredStatus: MemberStatus;
  value?: MemberStatus;
  onChange: (status: MemberStatus) => void;
}

/** Asks which status is right when an applicant and their member record differ. */
export function StatusChoice({ title, declaredStatus, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <RowCard stripe={!value && 'waiting'} className="mb-2">
      <Row title={title} />
      {memberStatuses.map((status) => (
        <ChoiceRow
          key={status}
          title={t(`members.${status}`)}
          detail={t(status === declaredStatus ? 'users.declaredStatus' : 'users.recordedStatus')}
          chosen={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </RowCard>
  );
}
