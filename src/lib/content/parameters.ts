/** The one of `choices` that a route parameter names, if any. */
export const choiceNamed = <T extends string>(choices: readonly T[], name: unknown): T | undefined =>
  choices.find((choice) => choice === name);

/** The item that a route parameter numbers from 1, if any. */
export const itemNumbered = <T>(items: readonly T[], number: unknown): T | undefined =>
  typeof number === 'string' && /^\d+$/.test(number) ? items[Number(number) - 1] : undefined;
