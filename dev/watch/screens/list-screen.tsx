import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';

interface ListScreenProps {
  title: string;
  onBack(): void;
  children: ReactNode;
}

export function ListScreen({ title, onBack, children }: ListScreenProps) {
  return (
    <>
      <header className="watch-header">
        <button aria-label="Back" onClick={onBack}>
          <ChevronLeft size={20} color="white" />
        </button>
        <h3>{title}</h3>
      </header>
      <div className="watch-list">{children}</div>
    </>
  );
}

interface PickerRowProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange(value: Value): void;
}

export function PickerRow<Value extends string>(props: PickerRowProps<Value>) {
  const { label, value, optionLabels, onChange } = props;
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
