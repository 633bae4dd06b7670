import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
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
import { groupTitle } from '@/lib/names';
import { GoldRule } from '../ui/card';
import { Mark } from '../ui/mark';
import { Picture } from '../ui/picture';
import { Ring } from '../ui/progress';
import { Text } from '../ui/text';

const COMPACT_HEIGHT = 750;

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
    <View className="items-center justify-center" style={{ height: size * 1.26 }}>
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

/** The active card. Every colour in it is the same in both themes. */
export function ActiveCard({ member, card, photo, secret }: Props) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const inView = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  useRaisedBrightness();

  // With a short screen or large text, the code comes first so that it needs no scrolling.
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  const code = <Code cardId={card.id} secret={secret} size={isCompact ? 184 : 232} />;

  return (
    <View
      testID="member-card"
      className="overflow-hidden rounded-sheet border border-line bg-paper"
    >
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
      <View className="px-4">
        {isCompact && code}
        <View
          className={clsx('flex-row gap-4 border-line py-4', isCompact ? 'border-t' : 'border-b')}
        >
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
              <Fact label={t('members.number')} value={leftToRight(card.memberNumber)} />
              {card.validUntil && (
                <Fact label={t('cards.expires')} value={words.day(card.validUntil, 'date')} />
              )}
            </View>
          </View>
        </View>
        {!isCompact && code}
        {inView && <Countdown />}
      </View>
    </View>
  );
}
