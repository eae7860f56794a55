import { useStore } from 'zustand';
import type { SimulatorState, SimulatorStore } from '../simulator/simulatorStore';

type FieldOfType<Type> = {
  [Field in keyof SimulatorState]: SimulatorState[Field] extends Type ? Field : never;
}[keyof SimulatorState];

export function Toggle({ store, field, label }: { store: SimulatorStore; field: FieldOfType<boolean>; label: string }) {
  const isChecked = useStore(store, (state) => state[field]);
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={() => store.setState({ [field]: !isChecked })} /> {label}
    </label>
  );
}

interface RadioGroupProps<Field extends FieldOfType<string | number>> {
  store: SimulatorStore;
  field: Field;
  options: [value: SimulatorState[Field], label: string][];
}

export function RadioGroup<Field extends FieldOfType<string | number>>({
  store,
  field,
  options,
}: RadioGroupProps<Field>) {
  const current = useStore(store, (state) => state[field]);
  return (
    <div className="choices">
      {options.map(([value, label]) => (
        <label key={label}>
          <input
            type="radio"
            name={field}
            checked={value === current}
            onChange={() => store.setState({ [field]: value })}
          />{' '}
          {label}
        </label>
      ))}
    </div>
  );
}
