import { useStore } from 'zustand';
import type { BrowserPhone } from '../stand-ins/browser-phone';

export function Tray({ phone }: { phone: BrowserPhone }) {
  const { notices } = useStore(phone.tray);
  return (
    <section aria-label="Notifications raised">
      <h2>Notifications raised</h2>
      {notices.length === 0 && <small>None yet.</small>}
      <ul>
        {notices.map((notice) => (
          <li key={notice.id}>
            <div dir="auto">
              <b>{notice.title}</b>
              <small>{notice.body}</small>
            </div>
            <button onClick={() => phone.tap(notice)}>Tap</button>
          </li>
        ))}
      </ul>
    </section>
  );
}
