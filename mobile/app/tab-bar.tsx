import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { usePendingSwaps } from '@/hooks/swaps';

const tabs = [
  { name: 'Home', icon: 'home', label: 'common.homeTab' },
  { name: 'Roster', icon: 'calendar', label: 'roster.title' },
  { name: 'Swaps', icon: 'swap-horizontal', label: 'swaps.title' },
  { name: 'Community', icon: 'people', label: 'common.communityTab' },
  { name: 'Card', icon: 'id-card', label: 'common.cardTab' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { incoming } = usePendingSwaps();

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ name, icon, label }) => {
        const active = state.routes[state.index]?.name === name;
        const tone = active ? 'primaryText' : 'muted';
        const waiting = name === 'Swaps' ? incoming : 0;
        return (
          <Touch
            key={name}
            role="tab"
            feel="button"
            aria-selected={active}
            // The badge leads straight to the requests that it counts.
            onPress={() => navigation.navigate(name, waiting > 0 ? { box: 'incoming' } : undefined)}
            className="min-h-[52px] flex-auto basis-14 items-center justify-center py-1.5"
          >
            <View>
              <Icon name={active ? icon : `${icon}-outline`} size={24} tone={tone} />
              <View className="absolute -top-1 start-5">
                <Badge count={waiting} />
              </View>
            </View>
            <Text variant="tab" weight={active ? 'bold' : 'medium'} tone={tone} className="-mx-3">
              {t(label)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
