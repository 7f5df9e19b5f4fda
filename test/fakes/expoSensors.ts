function fakeSensor() {
  const listeners = new Set();
  return {
    listeners,
    setUpdateInterval() {},
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    send: (sample) => listeners.forEach((listener) => listener(sample)),
  };
}

export const Accelerometer = fakeSensor();
export const Magnetometer = fakeSensor();

/** Cairo's field in 2027, in microtesla. Its declination is about 5° east. */
const CAIRO_FIELD = { east: 2.6, north: 30.9, up: -31.3 };

const turn = (a, b, degrees) => {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [a * cos + b * sin, b * cos - a * sin];
};

/** What a phone in Cairo measures when it faces `heading`, with its top raised by `pitch` and then rolled. */
export function readingInCairo({ heading, pitch = 0, roll = 0 }) {
  function inPhoneAxes({ east, north, up }) {
    const [right, ahead] = turn(east, north, -heading);
    const [y, outward] = turn(ahead, up, pitch);
    const [z, x] = turn(outward, right, roll);
    return { x, y, z };
  }
  return { field: inPhoneAxes(CAIRO_FIELD), up: inPhoneAxes({ east: 0, north: 0, up: 1 }) };
}
