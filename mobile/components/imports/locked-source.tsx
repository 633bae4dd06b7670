import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '@/hooks/members';
import { groupTitle } from '@/lib/names';
import { IconTile } from '../ui/avatar';
import { LinkButton } from '../ui/button';
import { RowCard } from '../ui/card';
import { Row } from '../ui/row';
import { ConfirmSheet } from '../ui/sheet';

interface Props {
  fileName: string;
  groupId: string;
  onUnlock: () => void;
}

/** Shows the file and the group read-only. `onUnlock` is called after a confirmation. */
export function LockedSource({ fileName, groupId, onUnlock }: Props) {
  const { t } = useTranslation();
  const group = useGroup(groupId);
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('imports.startOver');
  return (
    <>
      <RowCard>
        <Row
          title={fileName}
          leading={<IconTile icon="document-text-outline" />}
          trailing={
            <LinkButton
              label={label}
              onPress={() => setIsConfirming(true)}
              className="-my-1 max-w-[40%]"
            />
          }
        />
        <Row
          title={groupTitle(group)}
          detail={group?.hospital}
          leading={<IconTile icon="people-outline" />}
        />
      </RowCard>
      {isConfirming && (
        <ConfirmSheet
          title={label}
          text={t('imports.startOverText')}
          actions={[{ label, kind: 'danger', onPress: onUnlock }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
