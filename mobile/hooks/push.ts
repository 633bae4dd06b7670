import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Topic } from '@/lib/offline/persisted-query';
import { useRuntime } from './runtime';

const REFRESHED_TOPICS: Topic[] = ['swaps', 'offers', 'roster', 'notifications'];

/** Handles the messages of the push channel, if the build has one. */
export function usePushChannel(): void {
  const { ports, queries } = useRuntime();
  const navigation = useNavigation();

  useEffect(
    () =>
      ports.push?.onMessage(({ swapId, tapped }) => {
        for (const topic of REFRESHED_TOPICS) void queries.invalidateQueries({ queryKey: [topic] });
        if (tapped)
          navigation.navigate('Tabs', { screen: 'Swaps', params: { swapId } }, { pop: true });
      }),
    [ports, queries, navigation],
  );
}
