import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RosterMember, Shift } from '@tanawub/shared/roster';
import type { Swap } from '@tanawub/shared/swaps';
import { useNewId } from '@/hooks/server';
import { useNamesakeDetails } from '@/hooks/swap-draft';
import { useRequestSwap } from '@/hooks/swaps';
import type { RosterIndex } from '@/lib/roster';
import { Avatar } from '../ui/avatar';
import { Card } from '../ui/card';
import { Row } from '../ui/row';
import { ConflictNotices } from './conflict-notices';
import { Exchange } from './exchange';
import { MessageForm } from './message-form';

export interface RequestTerms {
  colleague: RosterMember;
  gives: Shift | null;
  takes: Shift | null;
}

interface SummaryProps {
  roster: RosterIndex;
  terms: RequestTerms;
  action?: ReactNode;
}

export function RequestSummary({
  roster,
  terms: { colleague, gives, takes },
  action,
}: SummaryProps) {
  const formatNamesake = useNamesakeDetails(roster);
  return (
    <Card className="pt-1.5">
      <Row
        title={colleague.fullName}
        detail={formatNamesake(colleague)}
        leading={<Avatar name={colleague.fullName} kind="marked" />}
        trailing={action}
      />
      <View className="px-4 pb-4 pt-1">
        <Exchange gives={gives} takes={takes} />
      </View>
    </Card>
  );
}

interface FormProps {
  roster: RosterIndex;
  /** Undefined until a colleague is selected. */
  terms?: RequestTerms;
  /** The form starts with its message, and sending cancels it if it is still pending. */
  previousSwap?: Swap;
  blockedReason?: string;
  children: ReactNode;
}

export function RequestForm({ roster, terms, previousSwap, blockedReason, children }: FormProps) {
  const { t } = useTranslation();
  const id = useNewId();
  const mutation = useRequestSwap();

  function sendRequest(message: string) {
    if (!terms?.gives || !terms.colleague.userId) return;
    mutation.mutate({
      id,
      toUserId: terms.colleague.userId,
      fromShiftId: terms.gives.id,
      fromShiftVersion: terms.gives.version,
      toShiftId: terms.takes?.id,
      toShiftVersion: terms.takes?.version,
      replacesId: previousSwap?.id,
      message,
    });
  }

  // After a lost response, the hold can be that of this request, which can be sent again.
  const isReturnShiftHeld =
    mutation.isIdle && terms?.takes && roster.heldShiftIds?.includes(terms.takes.id);
  const heldReason = isReturnShiftHeld
    ? t('apiError.shift_held', { name: terms.colleague.fullName })
    : undefined;
  const warnings = terms && (
    <ConflictNotices
      side={{ ...terms, otherName: terms.colleague.fullName, otherMemberId: terms.colleague.id }}
    />
  );

  return (
    <MessageForm
      title={t('swaps.request')}
      submitLabel={t('swaps.send')}
      initialMessage={previousSwap?.message}
      blockedReason={blockedReason ?? heldReason}
      warnings={warnings}
      mutation={mutation}
      onSubmit={sendRequest}
    >
      {children}
    </MessageForm>
  );
}
