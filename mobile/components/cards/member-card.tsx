import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { CODE_LIFE } from '@tanawub/shared/card-code';
import type { MemberCard } from '@tanawub/shared/cards';
import { leftToRight } from '@tanawub/shared/spelling';
import { SECOND } from '@tanawub/shared/time';
import { useAssociationName } from '@/hooks/association';
import { useCardPayload, useRaisedBrightness } from '@/hooks/cards';
import { useLook } from '@/hooks/look';
import { useGroup } from '@/hooks/members';
import { useOffline } from '@/hooks/runtime';
import { useNow, useDateFormatter } from '@/hooks/time';
import { getCodeLayout, QUIET_ZONE_SCALE } from '@/lib/cards/layout';
import { groupTitle } from '@/lib/names';
import { GoldRule } from '../ui/card';
import { Mark } from '../ui/mark';
import { Scroll } from '../ui/page';
import { Picture } from '../ui/picture';
import { Ring } from '../ui/progress';
import { Text } from '../ui/text';

/** The padding of `Scroll` and the border of the card. */
const CARD_TOP_OFFSET = 5;

/** Returns the last size that a view had while it was visible, and its `onLayout` handler. */
function useMeasuredSize(initialSide = 0) {
  const [size, setSize] = useState({ width: initialSide, height: initialSide });
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }
  return { ...size, onLayout };
}

/** The only part of the card that renders each second. */
function Countdown() {
  const { t } = useTranslation();
  const left = CODE_LIFE - (useNow(SECOND) % CODE_LIFE);
  const seconds = String(left / SECOND);
  return (
    <View className="flex-row items-center justify-center gap-3 border-t border-line py-4">
      <Ring share={left / CODE_LIFE} size={48} stroke={4} tone="hero" track="line">
        <Text weight="bold" tone="ink" allowFontScaling={false}>
          {seconds}
        </Text>
      </Ring>
      <View className="shrink">
        <Text weight="bold" tone="ink">
          {t('cards.nextCode', { seconds })}
        </Text>
        <Text variant="small" tone="inkMuted">
          {t('cards.changesOften')}
        </Text>
      </View>
    </View>
  );
}

function Code({ cardId, secret, size }: { cardId: string; secret?: string; size: number }) {
  const { t } = useTranslation();
  const { ink, paper } = useLook().palette;
  const offline = useOffline();
  const payload = useCardPayload(cardId, secret);
  return (
    <View className="items-center justify-center" style={{ height: size * QUIET_ZONE_SCALE }}>
      {payload && (
        <View testID="card-code" role="img" aria-label={t('cards.code')}>
          <QRCode value={payload} size={size} color={ink} backgroundColor={paper} />
        </View>
      )}
      {!secret && offline && (
        <Text tone="inkMuted" align="center">
          {t('cards.connectOnce')}
        </Text>
      )}
    </View>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View className="shrink">
      <Text variant="caption" tone="inkMuted">
        {label}
      </Text>
      <Text weight="bold" tone="ink">
        {value}
      </Text>
    </View>
  );
}

interface Props {
  member: ActiveMember;
  card: MemberCard;
  photo?: string;
  secret?: string;
}

function Band() {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-3 bg-hero px-5 py-2.5">
        <Mark width={36} />
        <View className="flex-1">
          <Text variant="eyebrow" tone="bandGold">
            {t('cards.band')}
          </Text>
          <Text weight="medium" tone="paper">
            {useAssociationName() || 'Tanawub'}
          </Text>
        </View>
      </View>
      <GoldRule />
    </>
  );
}

function Holder({ member, card, photo }: Omit<Props, 'secret'>) {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  return (
    <View className="flex-row gap-4 py-4">
      <Picture
        source={photo}
        cachePolicy="memory"
        alt={t('cards.photo')}
        className="h-[125px] w-[100px] rounded-control bg-line"
      />
      <View className="flex-1">
        <Text variant="title" tone="ink" maxFontSizeMultiplier={1.2}>
          {member.fullName}
        </Text>
        <Text weight="medium" tone="ink">
          {t(`members.${member.memberStatus}`)}
        </Text>
        <Text variant="small" tone="inkMuted" className="grow pb-2">
          {groupTitle(useGroup(member.groupId)) || member.service}
        </Text>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Fact label={t('members.number')} value={leftToRight(card.memberNumber || '—')} />
          {card.validUntil && (
            <Fact label={t('cards.expires')} value={dateFormatter.day(card.validUntil, 'date')} />
          )}
        </View>
      </View>
    </View>
  );
}

/** The active card in its scroll view. Every colour in it is the same in both themes. */
export function ActiveCard({ secret, ...holderProps }: Props) {
  const isFocused = useIsFocused();
  const viewport = useMeasuredSize(Infinity);
  const band = useMeasuredSize();
  const holder = useMeasuredSize();
  const countdown = useMeasuredSize();
  useRaisedBrightness();

  const { position, size } = getCodeLayout({
    visibleHeight: viewport.height - CARD_TOP_OFFSET,
    width: band.width || viewport.width,
    bandHeight: band.height,
    holderHeight: holder.height,
    countdownHeight: countdown.height,
  });
  const code = (
    <View className="px-4">
      <Code cardId={holderProps.card.id} secret={secret} size={size} />
      <View onLayout={countdown.onLayout}>{isFocused && <Countdown />}</View>
    </View>
  );

  return (
    <View className="flex-1" onLayout={viewport.onLayout}>
      <Scroll>
        <View
          testID="member-card"
          className="overflow-hidden rounded-sheet border border-line bg-paper"
        >
          {position === 'top' && code}
          <View onLayout={band.onLayout}>
            <Band />
          </View>
          {position === 'belowBand' && code}
          <View
            onLayout={holder.onLayout}
            className={clsx(
              'mx-4 border-line',
              position === 'belowHolder' ? 'border-b' : 'border-t',
            )}
          >
            <Holder {...holderProps} />
          </View>
          {position === 'belowHolder' && code}
        </View>
      </Scroll>
    </View>
  );
}
