import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountAction, LinkedAccount } from '@tanawub/shared/register';
import { useAccountAction } from '@/hooks/users';
import { IconTile } from '../ui/avatar';
import { RowCard } from '../ui/card';
import type { IconName } from '../ui/icon';
import { Row } from '../ui/row';
import { ConfirmSheet } from '../ui/sheet';
import { Spinner } from '../ui/spinner';

const actionStyles: Record<AccountAction, { icon: IconName; isDestructive: boolean }> = {
  promote: { icon: 'shield-checkmark-outline', isDestructive: false },
  restore: { icon: 'play-circle-outline', isDestructive: false },
  demote: { icon: 'shield-outline', isDestructive: true },
  suspend: { icon: 'pause-circle-outline', isDestructive: true },
  unlink: { icon: 'unlink-outline', isDestructive: true },
  refuse: { icon: 'close-circle-outline', isDestructive: true },
};

function listAvailableActions({ role, status }: LinkedAccount, isLinked: boolean): AccountAction[] {
  if (status === 'suspended') return isLinked ? ['restore', 'unlink'] : ['restore'];
  if (isLinked) return [role === 'officer' ? 'demote' : 'promote', 'suspend', 'unlink'];
  return role === 'officer' ? ['demote'] : ['promote', 'refuse'];
}

interface Props {
  account: LinkedAccount;
  fullName: string;
  /** Whether the account is linked to a member record. */
  isLinked: boolean;
  onSuccess?: () => void;
}

export function AccountActions({ account, fullName, isLinked, onSuccess }: Props) {
  const { t } = useTranslation();
  const mutation = useAccountAction();
  const [actionToConfirm, setActionToConfirm] = useState<AccountAction>();
  const runningAction = mutation.isPending ? mutation.variables.action : undefined;

  return (
    <>
      <RowCard>
        {listAvailableActions(account, isLinked).map((action) => {
          const { icon, isDestructive } = actionStyles[action];
          return (
            <Row
              key={action}
              title={t(`users.${action}`)}
              detail={t(`users.${action}Hint`)}
              tone={isDestructive ? 'danger' : 'text'}
              leading={<IconTile icon={icon} tint={isDestructive ? 'red' : 'green'} />}
              trailing={action === runningAction && <Spinner />}
              disabled={mutation.isPending}
              onPress={() => setActionToConfirm(action)}
            />
          );
        })}
      </RowCard>
      {actionToConfirm && (
        <ConfirmSheet
          title={fullName}
          text={t(`users.${actionToConfirm}Text`)}
          actions={[
            {
              label: t(`users.${actionToConfirm}`),
              kind: actionStyles[actionToConfirm].isDestructive ? 'danger' : 'primary',
              onPress: () =>
                mutation.mutate({ userId: account.id, action: actionToConfirm }, { onSuccess }),
            },
          ]}
          onClose={() => setActionToConfirm(undefined)}
        />
      )}
    </>
  );
}
