const tapListeners = new Set();

/** The state of the phone that the in-memory scheduler runs on. */
export const phone = {
  scheduled: [],
  permission: 'granted',
  answer: 'granted',
  prompts: 0,
  tap: () => tapListeners.forEach((listener) => listener()),
  reset: () => Object.assign(phone, { scheduled: [], permission: 'granted', answer: 'granted', prompts: 0 }),
};

export const alertScheduler = {
  needsOpenApp: false,
  async schedule(prayer, date) {
    phone.scheduled.push({ prayer, date });
  },
  async cancelAll() {
    phone.scheduled = [];
  },
  permissionState: async () => phone.permission,
  async requestPermission() {
    phone.prompts++;
    if (phone.permission === 'unasked') phone.permission = phone.answer;
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
