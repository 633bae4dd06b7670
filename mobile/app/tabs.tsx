import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRemoteDeletionToast } from '@/hooks/account';
import { useAssociation } from '@/hooks/association';
import { useAutoRefresh } from '@/hooks/auto-refresh';
import { useCalendarFollowing } from '@/hooks/calendar';
import { useOwnCard } from '@/hooks/cards';
import { useDocuments } from '@/hooks/documents';
import { useGroups } from '@/hooks/members';
import { useOffers } from '@/hooks/offers';
import { usePushChannel } from '@/hooks/push';
import { useRosters } from '@/hooks/rotation';
import { useRuntime } from '@/hooks/runtime';
import type { ScreenProps, TabRoutes } from '@/lib/routes';
import { CardScreen } from './member/card';
import { RosterScreen } from './member/roster';
import { SwapsScreen } from './member/swaps';
import { CommunityScreen } from './public/community';
import { HomeScreen } from './public/home';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** What runs for as long as the app is open, whichever screen shows. */
function Upkeep({ navigation }: Pick<ScreenProps<'Tabs'>, 'navigation'>) {
  const interrupted = useStore(useRuntime().session, (session) => session.interrupted !== null);
  useAutoRefresh();
  usePushChannel();
  useCalendarFollowing();
  useRemoteDeletionToast();
  // Fetched ahead, so that the card shows at a door with no network.
  useOwnCard();
  useAssociation();
  useGroups();
  useRosters();
  useOffers();
  // Kept current, so that a replaced download is marked even if Community is next opened offline.
  useDocuments();
  useEffect(() => {
    if (interrupted) navigation.navigate('Access');
  }, [interrupted, navigation]);
  return null;
}

export function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  return (
    <>
      <Upkeep navigation={navigation} />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Roster" component={RosterScreen} />
        <Tab.Screen name="Swaps" component={SwapsScreen} />
        <Tab.Screen name="Community" component={CommunityScreen} />
        <Tab.Screen name="Card" component={CardScreen} />
      </Tab.Navigator>
    </>
  );
}
