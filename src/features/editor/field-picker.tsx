import { useMutation } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import type { DataSlot } from '@/core/fields/data-page';
import type { Scope } from '@/core/fields/field';
import { SCOPE_NAMES } from '@/core/fields/reading';
import { searchFields } from '@/core/fields/search';
import { Banner } from '@/ui/banner';
import { SearchField } from '@/ui/search-field';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { FieldGroup } from './field-group';

interface Props {
  /** What the slot holds now. A new slot has none. */
  current?: DataSlot;
  onPick(slot: DataSlot): Promise<void>;
  onClose(): void;
}

export function FieldPicker({ current, onPick, onClose }: Props) {
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState(current?.scope ?? 'ride');
  const save = useMutation({ mutationFn: onPick });
  const groups = searchFields(query);
  const searching = query.trim() !== '';

  function changeScope(chosen: Scope) {
    setScope(chosen);
    if (current) save.mutate({ ...current, scope: chosen });
  }

  return (
    <Sheet
      title={current ? 'Change field' : 'Add a field'}
      onClose={onClose}
      toolbar={
        <>
          <SearchField label="Search fields" value={query} onChange={setQuery} />
          <Segmented label="Scope" options={SCOPE_NAMES} value={scope} onChange={changeScope} />
          {save.error && (
            <Banner tone="danger" title="Could not save the field" detail={save.error.message} />
          )}
        </>
      }
    >
      <View key={String(searching)}>
        {groups.map(({ title, types }, index) => (
          <FieldGroup
            key={title}
            title={title}
            types={types}
            scope={scope}
            chosen={current?.fieldType}
            startsOpen={searching || (current ? types.includes(current.fieldType) : index === 0)}
            onPick={(fieldType) => save.mutate({ fieldType, scope }, { onSuccess: onClose })}
          />
        ))}
      </View>
      {groups.length === 0 && (
        <Empty
          icon={SearchX}
          title="No field matches"
          detail="Try a word such as speed, climb or power."
        />
      )}
    </Sheet>
  );
}
