import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { MAX_SLOTS } from '@/core/fields/data-page';
import type { Scope } from '@/core/fields/field';
import { FIELDS, type FieldType } from '@/core/fields/field-table';
import { SCOPE_NAMES, slotLabel } from '@/core/fields/reading';
import type { Setup } from '@/core/watch/protocol';
import type { WatchModel } from '../watch-model';
import { ListScreen, PickerRow } from './list-screen';

interface Props {
  model: WatchModel;
  onBack(): void;
}

type PageProps = Props & { page: Setup['pages'][number] };

export function SettingsScreen({ model, onBack }: Props) {
  const { units, pages } = model.preferences.getSetup();
  const [pageId, setPageId] = useState<string | null>(null);
  const page = pages.find(({ id }) => id === pageId);
  if (page) return <PageEditor model={model} page={page} onBack={() => setPageId(null)} />;

  return (
    <ListScreen title="Settings" onBack={onBack}>
      <PickerRow
        label="Units"
        value={units}
        optionLabels={{ metric: 'Metric', imperial: 'Imperial' }}
        onChange={(newUnits) => model.addEdit({ type: 'units', units: newUnits })}
      />
      <h4>Data pages</h4>
      {pages.map(({ id, name }) => (
        <button key={id} onClick={() => setPageId(id)}>
          {name}
        </button>
      ))}
    </ListScreen>
  );
}

function PageEditor({ model, page, onBack }: PageProps) {
  const [slotIndex, setSlotIndex] = useState<number | null>(null);
  const closePicker = () => setSlotIndex(null);
  if (slotIndex !== null) {
    return <FieldPicker model={model} page={page} slotIndex={slotIndex} onBack={closePicker} />;
  }

  const slotCount = page.slots.length;
  return (
    <ListScreen title={page.name} onBack={onBack}>
      {page.slots.map((slot, index) => (
        <button key={index} onClick={() => setSlotIndex(index)}>
          {slotLabel(slot)}
        </button>
      ))}
      <button disabled={slotCount >= MAX_SLOTS.watch} onClick={() => setSlotIndex(slotCount)}>
        Add field
        <Plus size={18} color="currentColor" />
      </button>
      <span className="watch-caption">A page holds up to {MAX_SLOTS.watch} fields.</span>
    </ListScreen>
  );
}

function FieldPicker({ model, page, slotIndex, onBack }: PageProps & { slotIndex: number }) {
  const slot = page.slots[slotIndex];
  const [scope, setScope] = useState(slot?.scope ?? 'ride');

  function saveSlot(fieldType: FieldType, newScope: Scope) {
    const newSlot = { fieldType, scope: FIELDS[fieldType].scoped ? newScope : 'ride' };
    model.replaceSlot(page.id, slotIndex, [newSlot]);
  }

  function selectScope(newScope: Scope) {
    setScope(newScope);
    if (slot) saveSlot(slot.fieldType, newScope);
  }

  function selectField(fieldType: FieldType) {
    saveSlot(fieldType, scope);
    onBack();
  }

  function removeSlot() {
    model.replaceSlot(page.id, slotIndex, []);
    onBack();
  }

  return (
    <ListScreen title={`Field ${slotIndex + 1}`} onBack={onBack}>
      <PickerRow label="Show for" value={scope} optionLabels={SCOPE_NAMES} onChange={selectScope} />
      {slot && page.slots.length > 1 && (
        <button className="danger" onClick={removeSlot}>
          Remove field
        </button>
      )}
      {model.preferences.getSetup().fieldGroups.map(({ title, fields }) => (
        <Fragment key={title}>
          <h4>{title}</h4>
          {fields.map(({ type, label }) => (
            <button key={type} onClick={() => selectField(type)}>
              {label}
              {type === slot?.fieldType && <Check size={18} color="currentColor" />}
            </button>
          ))}
        </Fragment>
      ))}
    </ListScreen>
  );
}
