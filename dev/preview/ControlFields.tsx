import type { ReactNode } from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

export function TextField(
  props: FieldProps<string> & { placeholder?: string; list?: string },
): ReactNode {
  const { label, onChange, ...inputProps } = props;
  return (
    <label>
      {label}
      <input type="text" {...inputProps} onChange={(event) => onChange(event.target.value)} />
    </label>
  );
}

export function SelectField<Value extends string>(
  props: FieldProps<Value> & { options: readonly Value[] },
): ReactNode {
  return (
    <label>
      {props.label}
      <select value={props.value} onChange={(event) => props.onChange(event.target.value as Value)}>
        {props.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
