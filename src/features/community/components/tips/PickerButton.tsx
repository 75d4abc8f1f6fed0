import { useState } from 'react';
import { Button } from '../../../../shared/components/Button';
import type { Option } from '../../../../shared/components/Choice';
import { Dialog } from '../../../../shared/components/Dialog';
import { RadioRows } from '../../../../shared/components/RadioRows';

interface Props<Value> {
  /** Also the button's label until something is chosen. */
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A choice with too many options to stand on the screen. */
export function PickerButton<Value>({
  title,
  options,
  value,
  onChange,
}: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);

  function choose(next: Value) {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <Button
        fill
        kind="secondary"
        icon="chevron-down"
        label={chosen?.label ?? title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={title} onDismiss={() => setOpen(false)}>
          <RadioRows
            label={title}
            options={options}
            value={value}
            onChange={choose}
          />
        </Dialog>
      )}
    </>
  );
}
