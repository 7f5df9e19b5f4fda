const PLAY_REJECTIONS = ['AbortError', 'NotAllowedError', 'NotSupportedError'];

function ignore(event: PromiseRejectionEvent) {
  if (event.reason instanceof DOMException && PLAY_REJECTIONS.includes(event.reason.name)) event.preventDefault();
}

/**
 * expo-audio and expo-video drop the promise of `play()`, which rejects when a file fails, is replaced or may not
 * start by itself. The player learns of all three in other ways.
 */
export function ignorePlayRejections(): void {
  window.addEventListener('unhandledrejection', ignore);
}
