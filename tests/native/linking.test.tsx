import { expect, jest, test } from '@jest/globals';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Root } from '@/app/root';
import { Tabs } from '@/app/tabs';
import appConfig from '../../mobile/app.json';
import { createNativeTestPorts } from './ports';

const PREFIX = `${appConfig.expo.scheme}://`;
const ID = '5b0c1f0e-7f0b-4a55-9f55-0d3f6c1a2b3c';

/** Mounts an offline app that `initialUrl` launched. Returns a reader of its root routes. */
async function launchApp(initialUrl) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  const ports = createNativeTestPorts('http://127.0.0.1');
  ports.server.adapter = () => Promise.reject(new Error('No network'));
  render(<Root ports={ports} />);
  const tabs = await waitFor(() => screen.UNSAFE_getByType(Tabs), { timeout: 60_000 });
  return () => tabs.props.navigation.getState().routes;
}

const getFocusedTab = ([{ state }]) => state.routes[state.index ?? 0];

test('a link launches the app on its screen, above the tabs', async () => {
  const getRoutes = await launchApp(`${PREFIX}activities/${ID}`);
  expect(getRoutes()).toMatchObject([
    { name: 'Tabs' },
    { name: 'Activity', params: { activityId: ID } },
  ]);
});

test('a link to a request closes the open screen and selects Swaps', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener');
  const getRoutes = await launchApp(`${PREFIX}activities/${ID}`);
  const [, openUrl] = addListener.mock.lastCall;
  await act(async () => openUrl({ url: `${PREFIX}swaps/${ID}` }));
  expect(getRoutes()).toHaveLength(1);
  expect(getFocusedTab(getRoutes())).toMatchObject({ name: 'Swaps', params: { swapId: ID } });
});

test('a link without a path keeps the open screen', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener');
  const getRoutes = await launchApp(`${PREFIX}activities/${ID}`);
  const [, openUrl] = addListener.mock.lastCall;
  await act(async () => openUrl({ url: PREFIX }));
  expect(getRoutes().at(-1).name).toBe('Activity');
});
