import { useMutation } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import type { DataPage, DataSlot } from '@/core/fields/data-page';
import type { Scope } from '@/core/fields/field';
import { SCOPE_NAMES } from '@/core/fields/reading';
import { searchFields } from '@/core/fields/search';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { SearchField } from '@/ui/search-field';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useServices } from '../use-services';
import { FieldGroup } from './field-group';

interface Props {
  page: DataPage;
  /** The slot to fill. The one after the last is added. */
  index: number;
  onClose(): void;
}

const SCOPE_HINTS: Record<Scope, string> = {
  ride: 'Totals cover the whole ride.',
  segment: 'Totals start again at each lap.',
  previousSegment: 'Totals cover the lap you last finished.',
};

export function FieldPicker({ page, index, onClose }: Props) {
  const { pages } = useServices();
  const [current] = useState(page.slots[index]);
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState(current?.scope ?? 'ride');
  const save = useMutation({
    mutationFn(slot: DataSlot | null) {
      if (!slot) return pages.removeSlot(page.id, index);
      return current ? pages.setSlot(page.id, index, slot) : pages.addSlot(page.id, slot);
    },
  });
  const closing = useRef(false);
  const groups = searchFields(query);
  const searching = query.trim() !== '';

  function saveAndClose(slot: DataSlot | null) {
    // A second tap while the first is being stored must not add or delete another field.
    if (closing.current) return;
    closing.current = true;
    save.mutate(slot, { onSuccess: onClose, onError: () => (closing.current = false) });
  }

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
      {!searching && (
        <Text variant="caption" color="muted">
          {SCOPE_HINTS[scope]}
        </Text>
      )}
      <View key={String(searching)}>
        {groups.map((group) => (
          <FieldGroup
            key={group.title}
            {...group}
            scope={scope}
            chosen={current?.fieldType}
            startsOpen={searching || group.types.some((type) => type === current?.fieldType)}
            onPick={(fieldType) => saveAndClose({ fieldType, scope })}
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
      {current && page.slots.length > 1 && !searching && (
        <Button kind="destructive" label="Delete field" onPress={() => saveAndClose(null)} />
      )}
    </Sheet>
  );
}
