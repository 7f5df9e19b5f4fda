import { clockTime } from './clockTime';

test.each([
  [0, '٠:٠٠'],
  [59.9, '٠:٥٩'],
  [185, '٣:٠٥'],
  [3785, '١:٠٣:٠٥'],
])('%d seconds is %s', (seconds, shown) => expect(clockTime(seconds)).toBe(shown));
