import { afterAll, afterEach, beforeAll } from '@jest/globals';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Root } from '@/app/root';
import { Tabs } from '@/app/tabs';
import { signIn } from '@/lib/api/accounts';
import { runtimeFor } from '@/lib/runtime';
import logins from '../../dev/logins.json';
import { spawnServer } from '../support/release-server';
import { createNativeTestPorts } from './ports';

export const WAIT_OPTIONS = { timeout: 30_000 };

/** The two platforms cover both layout directions. */
export const locale = Platform.OS === 'android' ? 'ar' : 'fr';

export const getLogin = (role, index = 0) => logins.filter((login) => login.role === role)[index];

/** Serves the sample association to the tests of the calling file. */
export function setUpSeededApp() {
  const runtimes = [];
  let server;

  beforeAll(async () => {
    server = await spawnServer({}, ['--import', 'tsx', 'tests/native/seeded-server.ts']);
  });
  afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.queries.clear()));
  afterAll(() => server.stop());

  /** Starts the app without its screens, signed in if `login` is given. */
  async function startRuntime(login) {
    const runtime = await runtimeFor(createNativeTestPorts(server.url));
    runtimes.push(runtime);
    runtime.settings.setState({ locale });
    if (login) await runtime.account.enter(await signIn(runtime.api, login));
    return runtime;
  }

  /** Renders the app, and returns the navigation object of its root stack. */
  async function mountApp({ ports }) {
    render(<Root ports={ports} />);
    return (await waitFor(() => screen.UNSAFE_getByType(Tabs), WAIT_OPTIONS)).props.navigation;
  }

  return { startRuntime, mountApp };
}
