import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MemberStatus } from '@tanawub/shared/members';
import type { Applicant } from '@tanawub/shared/register';
import { Button } from '../ui/button';
import { List } from '../ui/list';
import { DisabledReason } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { StatusChoice } from './status-choice';

export type StatusesByUserId = Record<string, MemberStatus | undefined>;

interface Props {
  /** The applicants whose status differs from that of their `exactMatch`. */
  applicants: Applicant[];
  submitLabel: string;
  statuses: StatusesByUserId;
  onChange: (statuses: StatusesByUserId) => void;
  onSubmit: () => void;
  onClose: () => void;
}

/** Resolves every status difference before several accounts are linked. */
export function StatusSheet({
  applicants,
  submitLabel,
  statuses,
  onChange,
  onSubmit,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const isResolved = applicants.every(({ id }) => statuses[id]);

  function setAllStatuses(getStatus: (applicant: Applicant) => MemberStatus | undefined) {
    onChange(
      Object.fromEntries(applicants.map((applicant) => [applicant.id, getStatus(applicant)])),
    );
  }

  const header = (
    <View className="gap-2 pb-3">
      <Text tone="muted">{t('users.statusesDifferText')}</Text>
      {applicants.length > 1 && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            compact
            kind="soft"
            label={t('users.useDeclaredStatuses')}
            onPress={() => setAllStatuses(({ memberStatus }) => memberStatus)}
            className="grow"
          />
          <Button
            compact
            kind="soft"
            label={t('users.keepRecordedStatuses')}
            onPress={() => setAllStatuses(({ exactMatch }) => exactMatch?.memberStatus)}
            className="grow"
          />
        </View>
      )}
    </View>
  );

  return (
    <Sheet tall title={t('users.statusesDiffer')} onClose={onClose}>
      <List
        items={applicants}
        header={header}
        draw={({ id, fullName, memberStatus }) => (
          <StatusChoice
            title={fullName}
            declaredStatus={memberStatus}
            value={statuses[id]}
            onChange={(status) => onChange({ ...statuses, [id]: status })}
          />
        )}
      />
      <View className="gap-2 border-t border-border bg-surface px-4 py-3">
        {!isResolved && <DisabledReason text={t('users.chooseStatus')} />}
        <Button icon="link-outline" label={submitLabel} disabled={!isResolved} onPress={onSubmit} />
      </View>
    </Sheet>
  );
}
