/** Only a browser reports keys. */
export function useKeyboardKeys(_actions: Record<string, () => void>, _active: boolean): void {}
