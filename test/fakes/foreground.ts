const listeners = new Set();

export function onForegroundChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const setForeground = (inForeground) => [...listeners].forEach((listener) => listener(inForeground));
