import { useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';
import type { BrowserPhone } from '../stand-ins/browser-phone';
import { Calendar } from './calendar';
import { Logins } from './logins';
import { Mailbox } from './mailbox';
import './panel.css';
import { SampleRosters } from './sample-rosters';
import { Tray } from './tray';

function watchWidth(listener: () => void) {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

function Panel({ phone }: { phone: BrowserPhone }) {
  const wide = useSyncExternalStore(watchWidth, () => innerWidth >= 900);
  if (!wide) return null;
  return (
    <div className="panel">
      <Logins phone={phone} />
      <Tray phone={phone} />
      <Calendar phone={phone} />
      <SampleRosters address={phone.ports.server.baseURL} />
      <Mailbox address={phone.ports.server.baseURL} />
    </div>
  );
}

/** Shows the stand-ins beside the app, in a window that has room for them. */
export function mountPanel(phone: BrowserPhone): void {
  createRoot(document.body.appendChild(document.createElement('aside'))).render(
    <Panel phone={phone} />,
  );
}
