import { useState } from 'react';
import { useLanguage } from '../hooks/useLanguage';
import { TextField } from './TextField';

interface Props {
  label: string;
  hint?: string;
  whenInvalid: string;
  /** Null for a text that is no acceptable number. */
  parse(text: string): number | null;
  value: number | null;
  /** Null while the field is empty or wrong. */
  onChange(value: number | null): void;
}

/** An optional number that applies as it is typed. */
export function NumberField({
  value,
  onChange,
  parse,
  whenInvalid,
  ...texts
}: Props) {
  const language = useLanguage();
  // The typed text shows until the value is changed by other means.
  const [typed, setTyped] = useState('');
  const given = value?.toLocaleString(language, { useGrouping: false }) ?? '';
  const shown = parse(typed) === value ? typed : given;
  const wrong = shown.trim() !== '' && value === null;
  return (
    <TextField
      {...texts}
      inputMode="decimal"
      value={shown}
      error={wrong ? whenInvalid : undefined}
      onChangeText={text => {
        setTyped(text);
        onChange(parse(text));
      }}
    />
  );
}
