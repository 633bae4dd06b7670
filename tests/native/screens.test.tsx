import { afterAll, afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { memberScreens } from '@/app/member';
import { officerScreens } from '@/app/officer';
import { publicScreens } from '@/app/public';
import { Root } from '@/app/root';
import { Tabs } from '@/app/tabs';
import { signIn } from '@/lib/api/accounts';
import { getActivities } from '@/lib/api/activities';
import { getCards } from '@/lib/api/cards';
import { getDocuments } from '@/lib/api/documents';
import { getMember } from '@/lib/api/members';
import { getNews } from '@/lib/api/news';
import { getOwnShifts } from '@/lib/api/roster';
import { getApplicants } from '@/lib/api/users';
import { runtimeFor } from '@/lib/runtime';
import logins from '../../dev/logins.json';
import { spawnServer } from '../support/release-server';
import { isActWarning } from './act-warning';
import { createNativeTestPorts } from './ports';

const WAIT_OPTIONS = { timeout: 60_000 };
const TAB_NAMES = ['Home', 'Roster', 'Swaps', 'Community', 'Card'];

const screenNamesByRole = {
  pending: ['Profile'],
  member: [
    ...TAB_NAMES,
    'Settings',
    'DeleteAccount',
    ...Object.keys({ ...publicScreens, ...memberScreens }),
  ],
  officer: Object.keys(officerScreens),
  guest: ['Access'],
};

const loadGallery = async (api) => (await getNews(api, { kind: 'gallery' }))[0];
const loadShiftParams = async (api) => ({ shiftId: (await getOwnShifts(api)).shifts.at(-1).id });
const loadActivityParams = async (api) => ({ activityId: (await getActivities(api))[0].id });

const paramLoaders = {
  News: async (api) => ({ newsId: (await loadGallery(api)).id }),
  Photos: async (api) => ({ imageKeys: (await loadGallery(api)).imageKeys, index: 0 }),
  Activity: loadActivityParams,
  Registrations: loadActivityParams,
  Document: async (api) => ({ documentId: (await getDocuments(api))[0].id }),
  Shift: loadShiftParams,
  RequestSwap: loadShiftParams,
  Applicant: async (api) => ({ account: (await getApplicants(api, {}))[0] }),
  CardReview: async (api) => ({ card: (await getCards(api, {}))[0] }),
  Member: (_api, user) => ({ memberId: user.memberId }),
  MemberAccount: (_api, user) => ({ memberId: user.memberId }),
  MergeMember: async (api, user) => ({ member: await getMember(api, user.memberId) }),
  ShiftForm: (_api, user) => ({ groupId: user.groupId }),
  NewsForm: () => ({ kind: 'gallery' }),
  PublishedNews: () => ({ kind: 'event' }),
};

const consoleError = jest.spyOn(console, 'error');
let server, runtime;

beforeAll(async () => {
  server = await spawnServer({}, ['--import', 'tsx', 'tests/native/seeded-server.ts']);
});
afterEach(() => runtime.queries.clear());
afterAll(() => server.stop());

/** Mounts the app as `role`, and returns the navigation object of the root stack. */
async function mountApp(role) {
  const ports = createNativeTestPorts(server.url);
  runtime = await runtimeFor(ports);
  // The two platforms cover both layout directions.
  runtime.settings.setState({ locale: Platform.OS === 'android' ? 'ar' : 'fr' });
  const login = logins.find((entry) => entry.role === role);
  if (login) await runtime.account.enter(await signIn(runtime.api, login));

  render(<Root ports={ports} />);
  return (await waitFor(() => screen.UNSAFE_getByType(Tabs), WAIT_OPTIONS)).props.navigation;
}

const waitForQueries = () =>
  waitFor(() => expect(runtime.queries.isFetching()).toBe(0), WAIT_OPTIONS);

function getFocusedRouteName({ routes, index }) {
  const route = routes[index];
  return route.state ? getFocusedRouteName(route.state) : route.name;
}

const cases = Object.entries(screenNamesByRole).flatMap(([role, names]) =>
  names.map((name) => [name, role]),
);

test.each(cases)('%s mounts for a %s', async (name, role) => {
  consoleError.mockClear();
  const navigation = await mountApp(role);
  await act(async () => {
    const params = (await paramLoaders[name]?.(runtime.api, runtime.session.getState().user)) ?? {};
    if (TAB_NAMES.includes(name)) navigation.navigate('Tabs', { screen: name });
    else navigation.navigate(name, params);
  });
  await waitForQueries();

  expect(getFocusedRouteName(navigation.getState())).toBe(name);
  expect(consoleError.mock.calls.filter(([message]) => !isActWarning(message))).toEqual([]);
});
