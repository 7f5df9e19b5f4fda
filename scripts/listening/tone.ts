const SAMPLE_RATE = 22_050;
const HEADER_BYTES = 44;
export const TONE_BYTES_PER_SECOND = SAMPLE_RATE * 2;

/** A quiet tone as a 16-bit mono WAV file. */
export function tone(seconds: number): Buffer {
  const samples = Math.round(seconds * SAMPLE_RATE);
  const file = Buffer.alloc(HEADER_BYTES + samples * 2);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // The format chunk's size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(TONE_BYTES_PER_SECOND, 28);
  file.writeUInt16LE(2, 32); // Bytes a sample
  file.writeUInt16LE(16, 34); // Bits a sample
  file.write('data', 36);
  file.writeUInt32LE(samples * 2, 40);
  for (let at = 0; at < samples; at++) file.writeInt16LE(Math.round(500 * Math.sin(at / 8)), HEADER_BYTES + at * 2);
  return file;
}
