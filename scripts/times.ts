// Reads one {"lat","lon","tz","country","date"} a line, and prints that day's times by the country's defaults.
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { placeSchema } from '@/lib/places/place';
import { calculationAt } from '@/lib/prayer/calculation';
import { prayerDay } from '@/lib/prayer/prayerDay';
import { byTimeName } from '@/lib/prayer/prayers';
import { dateKeySchema } from '@/lib/time/dateKey';
import { clockIn } from '@/lib/time/zone';

const questionSchema = placeSchema.omit({ name: true }).extend({ date: dateKeySchema });

function answer(line: string): object {
  try {
    const { date, ...place } = questionSchema.parse(JSON.parse(line));
    const { times } = prayerDay(calculationAt(place), date);
    return byTimeName((name) => clockIn(times[name], place.tz));
  } catch (error) {
    process.exitCode = 1;
    return { error: error instanceof z.ZodError ? z.prettifyError(error) : String(error) };
  }
}

createInterface({ input: process.stdin }).on('line', (line) => {
  if (line.trim() !== '') console.log(JSON.stringify(answer(line)));
});
