import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

export interface WordBox {
  start: number;
  width: number;
}

export const wordElement = (key: number, text: string, style: TextStyle, box: WordBox): ReactElement => (
  <Text key={key} accessible={false} allowFontScaling={false} style={[style, box]}>
    {text}
  </Text>
);
