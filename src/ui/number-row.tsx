import { useState, type ComponentProps } from 'react';
import { Row } from './list';
import { NumberSheet } from './prompt-sheet';

/** A row that shows a number, and opens a sheet to change it. */
export function NumberRow(props: Omit<ComponentProps<typeof NumberSheet>, 'onClose'>) {
  const { title, value, rule } = props;
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row
        title={title}
        value={`${Number(value.toFixed(rule.decimals))} ${rule.unit}`}
        onPress={() => setEditing(true)}
      />
      {editing && <NumberSheet {...props} onClose={() => setEditing(false)} />}
    </>
  );
}
