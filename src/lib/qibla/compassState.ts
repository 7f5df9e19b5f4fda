import { turnBetween } from './bearing';
import type { Heading } from './heading';

export type CompassStatus = 'starting' | 'missing' | 'uncalibrated' | 'turnLeft' | 'turnRight' | 'aligned';

export interface CompassState {
  status: CompassStatus;
  /** Runs on past 360 and below 0, so that the dial never spins when it crosses north. */
  heading: number | undefined;
  /** The qibla was found, and has not been clearly left since. */
  found: boolean;
}

export const STARTING: CompassState = { status: 'starting', heading: undefined, found: false };

const ALIGNED_WITHIN = 5;
const LEFT_BEYOND = 12;
// Lower than the limit that raises the calibration prompt, so that the prompt does not flicker.
const CALIBRATED_BELOW = 0.8;

export function afterHeading(state: CompassState, { degrees, disturbance }: Heading, bearing: number): CompassState {
  const heading = state.heading === undefined ? degrees : state.heading + turnBetween(state.heading, degrees);
  const turn = turnBetween(degrees, bearing);
  const found = state.found && Math.abs(turn) <= LEFT_BEYOND;

  if (disturbance > (state.status === 'uncalibrated' ? CALIBRATED_BELOW : 1)) {
    return { status: 'uncalibrated', heading, found };
  }
  if (Math.abs(turn) <= ALIGNED_WITHIN) return { status: 'aligned', heading, found: true };
  return { status: turn > 0 ? 'turnRight' : 'turnLeft', heading, found };
}
