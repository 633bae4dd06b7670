import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMember, useRuntime } from './runtime';

/** Connects the push channel, when the build has one, for as long as the member wants it. */
export function usePushChannel(): void {
  const { ports, queries, session, credentials } = useRuntime();
  const { push } = ports;
  const navigation = useNavigation();
  const member = useMember();
  const listener = member?.pushEnabled ? `${member.id} ${member.locale}` : undefined;

  useEffect(() => {
    const { user } = session.getState();
    const { token } = credentials.getState();
    if (!push || !listener || !user || !token) return;

    const stop = push.onMessage(({ step, tapped }) => {
      for (const topic of ['swaps', 'roster'])
        void queries.invalidateQueries({ queryKey: [topic] });
      const box = step === 'accepted' || step === 'declined' ? 'outgoing' : 'incoming';
      if (tapped) navigation.navigate('Tabs', { screen: 'Swaps', params: { box } }, { pop: true });
    });
    // E-mail and polling carry on without the channel.
    push.register({ token, user }).catch(() => undefined);
    return () => {
      stop();
      push.unregister().catch(() => undefined);
    };
  }, [push, listener, queries, session, credentials, navigation]);
}
