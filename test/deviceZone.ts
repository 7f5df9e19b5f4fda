import { runInThisContext } from 'node:vm';

// A test's own `process.env` is a copy, which dates do not read.
const { env } = runInThisContext('process');

/** Runs `work` as if the device's clock were set to `zone`. */
export function withDeviceZone(zone, work) {
  const original = env.TZ;
  env.TZ = zone;
  try {
    return work();
  } finally {
    if (original === undefined) delete env.TZ;
    else env.TZ = original;
  }
}
