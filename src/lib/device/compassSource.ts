/** In the device's axes: x to its right, y to its top, z out of its screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface SensorReading {
  /** The magnetic field, in microtesla. */
  field: Vector;
  /** Points away from the ground. */
  up: Vector;
}

/** A browser hides its sensors, and gives only the heading that it has worked out. */
export type CompassReading = SensorReading | { magneticHeading: number };

/** Starts the sensors and returns what stops them. A device that has none sends nothing. */
export type WatchCompass = (listener: (reading: CompassReading) => void) => () => void;
