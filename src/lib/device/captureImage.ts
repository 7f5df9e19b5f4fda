import type { View } from 'react-native';

/** A PNG of a view, as a data URI. The library is large in a browser, so it loads on first use. */
export async function captureImage(view: View): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  return captureRef(view, { format: 'png', result: 'data-uri' });
}
