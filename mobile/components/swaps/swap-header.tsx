import { useTranslation } from 'react-i18next';
import type { SwapStatus } from '@tanawub/shared/swaps';
import { Avatar } from '../ui/avatar';
import { Chip, type Tint } from '../ui/chip';
import type { IconName } from '../ui/icon';
import { Row } from '../ui/row';

type ChipStatus = SwapStatus | 'outdated';

export const statusChips: Record<ChipStatus, { tint: Tint; icon: IconName }> = {
  pending: { tint: 'gold', icon: 'time-outline' },
  outdated: { tint: 'gold', icon: 'alert-circle-outline' },
  accepted: { tint: 'green', icon: 'checkmark' },
  declined: { tint: 'red', icon: 'close' },
  cancelled: { tint: 'neutral', icon: 'remove-circle-outline' },
  expired: { tint: 'neutral', icon: 'hourglass-outline' },
};

interface Props {
  name: string;
  detail: string;
  status: ChipStatus;
  onPress?: () => void;
}

export function SwapHeader({ name, status, ...row }: Props) {
  const { t } = useTranslation();
  return (
    <Row
      {...row}
      title={name}
      leading={<Avatar name={name} />}
      trailing={<Chip {...statusChips[status]} label={t(`swaps.${status}`)} />}
    />
  );
}
