import { useState, type ReactNode } from 'react';

interface Props<Value> {
  initial: Value;
  onChange(value: Value): void;
  children(value: Value, change: (value: Value) => void): ReactNode;
}

/**
 * Holds a typed value beside its field. Props reach a dialog one render late,
 * which would put the old text back for a moment and move the cursor.
 */
export function HeldInDialog<Value>({
  initial,
  onChange,
  children,
}: Props<Value>) {
  const [value, setValue] = useState(initial);
  return children(value, changed => {
    setValue(changed);
    onChange(changed);
  });
}
