/** Phones have the engine built in. */
export const loadSkiaEngine = (): Promise<void> => Promise.resolve();
