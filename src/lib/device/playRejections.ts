/** Only browsers need this: on a phone `play()` makes no promise. */
export function ignorePlayRejections(): void {}
