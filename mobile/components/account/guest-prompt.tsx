import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/button';
import { GoldRule, RowCard } from '../ui/card';
import { Direction } from '../ui/direction';
import { Icon, type IconName } from '../ui/icon';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

function DayTile({ icon, far }: { icon: IconName; far?: boolean }) {
  return (
    <View
      className={`items-center justify-center gap-2 rounded-control bg-hero-raised ${far ? 'h-14 w-11' : 'h-[72px] w-14'}`}
    >
      <Icon name={icon} size={far ? 16 : 24} tone="heroMuted" />
      <View className="h-1 w-5 rounded-full bg-hero-muted opacity-30" />
    </View>
  );
}

function LockedWeek() {
  return (
    <Direction of="ltr" className="h-36 flex-row items-center justify-center gap-2 bg-hero">
      <DayTile icon="moon" far />
      <DayTile icon="sunny" />
      <View className="h-[88px] w-[72px] items-center justify-center rounded-card bg-hero-gold">
        <Icon name="lock-closed" size={30} tone="hero" />
      </View>
      <DayTile icon="moon" />
      <DayTile icon="sunny" far />
    </Direction>
  );
}

export function GuestPrompt({ invitation }: { invitation: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const perk = (icon: IconName, title: string) => (
    <Row title={title} leading={<Icon name={icon} tone="primaryText" />} />
  );

  return (
    <View className="gap-2">
      <RowCard className="mb-3">
        <View>
          <LockedWeek />
          <GoldRule />
          <View className="gap-1 p-4">
            <Text variant="eyebrow" tone="accentText">
              {t('account.membersArea')}
            </Text>
            <Text variant="title">{invitation}</Text>
            <Text tone="muted">{t('account.whoMayJoin')}</Text>
          </View>
        </View>
        {perk('calendar-outline', t('account.perkRoster'))}
        {perk('swap-horizontal-outline', t('account.perkSwaps'))}
        {perk('id-card-outline', t('account.perkCard'))}
      </RowCard>
      <Button label={t('account.signIn')} onPress={() => navigation.navigate('Access')} />
      <Button
        kind="soft"
        label={t('account.signUp')}
        onPress={() => navigation.navigate('Access', { creating: true })}
      />
      <Text variant="small" tone="muted" align="center" className="pt-1">
        {t('account.newsStayOpen')}
      </Text>
    </View>
  );
}
