import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { memberScreens } from '@/app/member';
import { officerScreens } from '@/app/officer';
import { publicScreens } from '@/app/public';
import { i18n } from '@/lib/i18n';
import { isActWarning } from './act-warning';
import { getLogin, setUpSeededApp, WAIT_OPTIONS } from './app';
import { screenCases } from './screen-cases';

const TAB_NAMES = ['Home', 'Roster', 'Swaps', 'Community', 'Card'];
const ERROR_PHRASE_KEYS = ['failed', 'loadFailed', 'notLoaded', 'offline', 'serverError'];

const screenNamesByRole = {
  pending: ['Profile'],
  member: [
    ...TAB_NAMES,
    'Settings',
    'Notifications',
    'DeleteAccount',
    ...Object.keys({ ...publicScreens, ...memberScreens }),
  ],
  officer: Object.keys(officerScreens),
  guest: ['Access'],
};

const { startRuntime, mountApp } = setUpSeededApp();
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

function findContent({ text, value, label, phraseKey }) {
  if (label) return screen.findAllByLabelText(label, {}, WAIT_OPTIONS);
  if (value) return screen.findAllByDisplayValue(value, {}, WAIT_OPTIONS);
  return screen.findAllByText(text ?? i18n.t(phraseKey), { exact: false }, WAIT_OPTIONS);
}

function getFocusedRouteName({ routes, index }) {
  const route = routes[index];
  return route.state ? getFocusedRouteName(route.state) : route.name;
}

const getLoggedErrors = () =>
  consoleSpies.flatMap((spy) => spy.mock.calls).filter(([message]) => !isActWarning(message));

const cases = Object.entries(screenNamesByRole).flatMap(([role, names]) =>
  names.map((name) => [name, role]),
);

test.each(cases)('%s shows its content for role=%s', async (name, role) => {
  expect(screenCases).toHaveProperty(name);
  for (const spy of consoleSpies) spy.mockClear();
  const runtime = await startRuntime(getLogin(role));
  const { api, queries, session } = runtime;
  const { params = {}, ...content } = await screenCases[name](api, session.getState().user);
  const navigation = await mountApp(runtime);
  await act(async () => {
    if (TAB_NAMES.includes(name)) navigation.navigate('Tabs', { screen: name });
    else navigation.navigate(name, params);
  });

  await findContent(content);
  await waitFor(() => expect(queries.isFetching()).toBe(0), WAIT_OPTIONS);
  expect(getFocusedRouteName(navigation.getState())).toBe(name);
  expect(ERROR_PHRASE_KEYS.filter((key) => screen.queryByText(i18n.t(`common.${key}`)))).toEqual(
    [],
  );
  expect(getLoggedErrors()).toEqual([]);
});
