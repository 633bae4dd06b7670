import { useState } from 'react';
import { useStore } from 'zustand';
import { signIn } from '@/lib/api/accounts';
import { formatError } from '@/lib/i18n';
import { runtimeFor } from '@/lib/runtime';
import logins from '../logins.json';
import type { BrowserPhone } from '../stand-ins/browser-phone';

export function Logins({ phone }: { phone: BrowserPhone }) {
  const { cut } = useStore(phone.network);
  const { filmsOtherTabs } = useStore(phone.camera);
  const { brightness } = useStore(phone.screen);
  const [failure, setFailure] = useState('');

  async function become(login: (typeof logins)[number]) {
    const { api, account } = await runtimeFor(phone.ports);
    const session = await signIn(api, login);
    await account.signOut();
    await account.enter(session);
    phone.tray.setState({ notices: [] });
  }

  return (
    <section>
      <h2>This phone</h2>
      <div className="tools">
        {logins.map((login) => (
          <button
            key={login.email}
            onClick={() =>
              void become(login)
                .then(() => '', formatError)
                .then(setFailure)
            }
          >
            <b>{login.email.split('.')[0]}</b>
            <small>{login.role}</small>
          </button>
        ))}
        <label>
          <input
            type="checkbox"
            checked={cut}
            onChange={() => phone.network.setState({ cut: !cut })}
          />
          Airplane mode
        </label>
        <label>
          <input
            type="checkbox"
            checked={filmsOtherTabs}
            onChange={() => phone.camera.setState({ filmsOtherTabs: !filmsOtherTabs })}
          />
          Scan another tab’s card, even with a camera
        </label>
        <span>Brightness {brightness * 100}%</span>
      </div>
      <small>
        {failure || 'Each tab is its own phone. Open a second one to play both sides of a swap.'}
      </small>
    </section>
  );
}
