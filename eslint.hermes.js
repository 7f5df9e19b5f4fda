// What Node and browsers have and a phone does not, so that no test would miss it. `lib` in tsconfig.json keeps out
// everything after ES2023; these are the gaps before that, in the Hermes of React Native 0.86.
const globals = require('globals');

// From Hermes itself, React Native's set-up or Expo's polyfills. The rest of the hosts' globals are refused.
const ON_PHONES = `AbortController AbortSignal atob btoa cancelAnimationFrame cancelIdleCallback clearInterval
  clearTimeout console performance queueMicrotask require requestAnimationFrame requestIdleCallback setInterval
  setTimeout structuredClone TextEncoder URL URLSearchParams`.split(/\s+/);

const MISSING_GLOBALS = [
  ...Object.keys({ ...globals.browser, ...globals.node }).filter((name) => !ON_PHONES.includes(name)),
  ...['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'],
];

const restricted = (message, ...selectors) => selectors.map((selector) => ({ selector, message }));

module.exports = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message: 'Phones lack it, or part of it. Use it in a .web file.' })),
  ],
  'no-restricted-syntax': [
    'error',
    ...restricted(
      'Hermes lacks it, on some or all kinds of array.',
      'CallExpression > MemberExpression.callee[property.name=/^(toSorted|toReversed|with)$/]',
    ),
    ...restricted(
      'Hermes lacks it.',
      'MemberExpression[object.name="Symbol"][property.name=/^(species|unscopables)$/]',
      'Literal[regex.flags=/v/]',
      'Literal[regex.pattern=/\\(\\?[ims-]+:/]',
    ),
    ...restricted(
      "Hermes has only part of Intl, which differs by phone. Use lib/time and lib/arabic's digits.",
      'MemberExpression[object.name="Intl"][property.name!="DateTimeFormat"]',
      'MemberExpression[property.name=/^(toLocale|formatRange)/]',
    ),
    ...restricted('Name the global itself, so that it is checked.', 'MemberExpression[object.name="globalThis"]'),
  ],
};
