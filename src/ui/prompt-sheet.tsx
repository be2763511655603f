import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { MAX_NAME_LENGTH, parseName, parseNumber, type NumberRule } from '@/core/typed-input';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';

interface PromptProps<Value> {
  title: string;
  detail?: string;
  value: Value;
  /** The sheet closes when this resolves, and shows the cause when it rejects. */
  onSave(value: Value): Promise<unknown>;
  onClose(): void;
}

interface Props<Value> extends PromptProps<Value> {
  field: TextFieldProps;
  parse(text: string): Value;
}

function PromptSheet<Value>({ title, detail, value, field, parse, onSave, onClose }: Props<Value>) {
  const [text, setText] = useState(String(value));
  const [leaving, setLeaving] = useState(false);
  const save = useMutation({ mutationFn: async () => onSave(parse(text)), onSuccess: onClose });
  const askBeforeLeaving = text !== String(value) && !leaving;
  return (
    <Sheet title={title} onClose={askBeforeLeaving ? () => setLeaving(true) : onClose}>
      {detail !== undefined && <Text color="muted">{detail}</Text>}
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        value={text}
        error={save.error?.message}
        onChangeText={setText}
        onSubmitEditing={() => save.mutate()}
      />
      <Button label="Save" busy={save.isPending} onPress={save.mutate} />
      {leaving && <Button kind="destructive" label="Discard change" onPress={onClose} />}
    </Sheet>
  );
}

export function NameSheet(props: PromptProps<string>) {
  return (
    <PromptSheet
      {...props}
      field={{ label: 'Name', maxLength: MAX_NAME_LENGTH }}
      parse={parseName}
    />
  );
}

export function NumberSheet({ rule, ...props }: PromptProps<number> & { rule: NumberRule }) {
  return (
    <PromptSheet
      {...props}
      value={Number(props.value.toFixed(rule.decimals))}
      field={{
        label: `${props.title} (${rule.unit})`,
        inputMode: rule.decimals > 0 ? 'decimal' : 'numeric',
      }}
      parse={(text) => parseNumber(text, rule)}
    />
  );
}
