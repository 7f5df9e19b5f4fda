export type PositionFailure = 'refused' | 'unavailable';

/** Only a tap may lead to the system's permission prompt. */
export type ReadPosition = (options: { mayPrompt: boolean }) => Promise<{ lat: number; lon: number } | PositionFailure>;

/** Milliseconds: how long to wait for a fix, and how old a cached one may be. */
export const POSITION_LIMITS = { timeout: 20_000, maximumAge: 60_000 };
