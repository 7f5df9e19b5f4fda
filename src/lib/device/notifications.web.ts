import { showNotice } from '@/lib/notices/notices';
import { alertMessages } from '@/strings/alerts';
import type { AlertKind, AlertScheduler } from './alertScheduler';

// A timer stands still while the computer sleeps, so the clock is read again at least this often.
const LONGEST_WAIT_MS = 30_000;
// An alert slept through for longer than this would name a time that is well past.
const LATEST_DELIVERY_MS = 600_000;

const tapListeners = new Set<() => void>();
let pending: { prayer: AlertKind; at: number }[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function show(prayer: AlertKind, at: number) {
  const { title, body } = alertMessages[prayer];
  try {
    // The tag makes one notification of those that several tabs show.
    const notification = new Notification(title, { body, tag: `${prayer}-${at}`, lang: 'ar', dir: 'rtl' });
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener());
    };
  } catch {
    // Browsers on Android let only service workers notify.
    showNotice(body);
  }
}

function deliverAndWait() {
  clearTimeout(timer);
  const now = Date.now();
  for (const { prayer, at } of pending) if (at <= now && now - at <= LATEST_DELIVERY_MS) show(prayer, at);
  pending = pending.filter(({ at }) => at > now);
  if (pending.length === 0) return;
  timer = setTimeout(deliverAndWait, Math.min(LONGEST_WAIT_MS, ...pending.map(({ at }) => at - now)));
}

const isSupported = () => 'Notification' in window;

export const alertScheduler: AlertScheduler = {
  needsOpenApp: true,

  async schedule(prayer, date) {
    pending.push({ prayer, at: date.getTime() });
    deliverAndWait();
  },

  async cancelAll() {
    // A hidden page's timers run late, so an alert may be due already.
    deliverAndWait();
    clearTimeout(timer);
    pending = [];
  },

  async permissionState() {
    if (!isSupported()) return 'denied';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },

  async requestPermission() {
    if (isSupported()) await Notification.requestPermission();
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
