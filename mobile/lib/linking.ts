import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

/** The paths that notifications open. Sent e-mail contains them, so existing ones must not change. */
export const linkingConfig: LinkingOptions<Routes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: 'home',
        Roster: 'roster',
        Swaps: 'swaps/:swapId?',
        Community: 'community/:section?',
        Card: 'card',
      },
    },
    Notifications: 'notifications',
    Shift: 'shifts/:shiftId',
    Activity: 'activities/:activityId',
  },
};
