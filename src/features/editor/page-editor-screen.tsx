import { Stack, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import LayoutPanelTop from 'lucide-react-native/icons/layout-panel-top';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { MAX_SLOTS, type DataPage } from '@/core/fields/data-page';
import { IconButton } from '@/ui/button';
import { NameSheet } from '@/ui/prompt-sheet';
import { goBack, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { useServices } from '../use-services';
import { DeletePageSheet } from './delete-page-sheet';
import { DeviceFrame } from './device-frame';
import { EditorFooter } from './editor-footer';
import { FieldPicker } from './field-picker';
import { SlotGrid } from './slot-grid';
import { useSlotUndo } from './use-slot-undo';

export function PageEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { pages } = useServices();
  const all = [...useAtomValue(pages.phoneAtom), ...useAtomValue(pages.watchAtom)];
  const page = all.find((candidate) => candidate.id === id);
  if (!page) {
    return (
      <Screen pushed title="Data screens">
        <Empty icon={LayoutPanelTop} title="This page was deleted" />
      </Screen>
    );
  }
  const isLast = all.filter(({ device }) => device === page.device).length === 1;
  return <PageEditor page={page} isLast={isLast} />;
}

function PageEditor({ page, isLast }: { page: DataPage; isLast: boolean }) {
  const { pages } = useServices();
  const { canUndo, undo } = useSlotUndo(page);
  const [arranging, setArranging] = useState(false);
  /** A number is the slot being chosen; the one after the last adds a slot. */
  const [sheet, setSheet] = useState<'rename' | 'delete' | number | null>(null);
  const close = () => setSheet(null);
  const count = page.slots.length;
  const maxCount = MAX_SLOTS[page.device];
  const hint = arranging ? 'The first is the largest.' : 'Tap to change, drag to move.';

  return (
    <Screen
      pushed
      scrolls={page.kind === 'map'}
      title={page.name}
      actions={
        <>
          {canUndo && <IconButton label="Undo" icon={Undo} onPress={undo} />}
          <IconButton label="Rename page" icon={Pencil} onPress={() => setSheet('rename')} />
          <IconButton
            label="Delete page"
            icon={Trash}
            disabled={isLast}
            onPress={() => setSheet('delete')}
          />
        </>
      }
      footer={
        page.kind === 'fields' && (
          <EditorFooter
            note={`${count} of ${maxCount} fields. ${hint}`}
            add={{
              label: 'Add field',
              disabled: count === maxCount,
              onPress: () => setSheet(count),
            }}
            arranging={arranging}
            onArrange={setArranging}
          />
        )
      }
    >
      {/* On iOS a drag to the right anywhere would go back, and not move a field. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {page.kind === 'map' ? (
        <Empty
          icon={MapIcon}
          title="This page is the map"
          detail="It follows you, and shows your speed, distance, trace and active route."
        />
      ) : (
        <DeviceFrame device={page.device}>
          {(size) => <SlotGrid page={page} size={size} arranging={arranging} onChoose={setSheet} />}
        </DeviceFrame>
      )}
      {typeof sheet === 'number' && <FieldPicker page={page} index={sheet} onClose={close} />}
      {sheet === 'rename' && (
        <NameSheet
          title="Rename page"
          value={page.name}
          onSave={(name) => pages.rename(page.id, name)}
          onClose={close}
        />
      )}
      {sheet === 'delete' && <DeletePageSheet page={page} onClose={close} onDeleted={goBack} />}
    </Screen>
  );
}
