import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { unstable_createElement } from 'react-native-web';
import type { WordBox } from './wordElement';

const classNames = new WeakMap<TextStyle, string>();

function classNameOf(style: TextStyle): string {
  const className = classNames.get(style) ?? unstable_createElement('span', { style }).props.className;
  classNames.set(style, className);
  return className;
}

/** A bare element: the web's `Text` would resolve styles and set up hooks for each of a screen's hundred words. */
export const wordElement = (key: number, text: string, style: TextStyle, { start, width }: WordBox): ReactElement => (
  <span key={key} className={classNameOf(style)} style={{ right: start, width }}>
    {text}
  </span>
);
