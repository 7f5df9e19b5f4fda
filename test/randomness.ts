import fc from 'fast-check';
import { seededRandom } from '../scripts/content/quiz/bank';

/** Stand-ins for `Math.random` that a failing property can replay. */
export const randomness = fc.noShrink(fc.noBias(fc.nat()).map(seededRandom));
