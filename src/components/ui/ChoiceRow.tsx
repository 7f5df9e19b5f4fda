import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

/** One of several rows of which a single one is chosen. */
export function ChoiceRow({ chosen, ...row }: RowProps & { chosen: boolean }) {
  const mark = <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} tone={chosen ? 'action' : 'textQuiet'} />;
  return <Row {...row} role="radio" aria-checked={chosen} trailing={mark} />;
}
