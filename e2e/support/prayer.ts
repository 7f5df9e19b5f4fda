import { settingsIn } from '../../test/places';
import { seed } from './app';

/** Opens `route` for someone who has chosen `city`, with the clock running from `moment`. */
export async function openIn(page, city, route, { moment = '2027-02-08T12:00+03:00', ...changes } = {}) {
  await page.clock.install({ time: new Date(moment) });
  await seed(page, { prayer: settingsIn(city, changes) });
  await page.goto(route);
}

export const timeOf = (page, name) => page.getByTestId(`time-${name}`).filter({ visible: true }).last();

export const press = (page, name) => page.getByRole('button', { name }).filter({ visible: true }).last().click();

export const returnToApp = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Replaces the browser's notifications with a list, `window.shown`. Its prompt gives `answer`. */
export function fakeNotifications(page, answer) {
  return page.addInitScript((answer) => {
    window.shown = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = answer);
      constructor(title) {
        window.shown.push(Object.assign(this, { title }));
      }
      close() {}
    };
  }, answer);
}

/** Turns the phone to a heading from magnetic north. */
export function turnTo(page, heading) {
  return page.evaluate(
    (alpha) => window.dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', { alpha, absolute: true })),
    360 - heading,
  );
}
