import { AccessibilityInfo, AppState } from 'react-native';

let reduced = false;
void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (reduced = enabled));
AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => (reduced = enabled));

/** False when the user has asked for less motion, and in the background, where animations never finish. */
export const mayAnimate = (): boolean => !reduced && AppState.currentState === 'active';
