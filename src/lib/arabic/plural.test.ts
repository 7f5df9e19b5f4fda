import { nouns } from '@/strings/nouns';
import { counted } from './plural';

test('counts agree with their noun', () => {
  const days = [1, 2, 3, 10, 11, 99, 100, 103, 111].map((count) => counted(count, nouns.day));
  expect(days.join('|')).toBe('يوم واحد|يومان|٣ أيام|١٠ أيام|١١ يومًا|٩٩ يومًا|١٠٠ يوم|١٠٣ أيام|١١١ يومًا');
});
