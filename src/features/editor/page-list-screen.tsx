import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PAGES, type DataPage, type PageDevice } from '@/core/fields/data-page';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { space } from '@/ui/theme';
import { useServices } from '../use-services';
import { AddPageSheet } from './add-page-sheet';
import { DeletePageSheet } from './delete-page-sheet';
import { EditorFooter } from './editor-footer';
import { PageList } from './page-list';

const DEVICES = { phone: 'Phone', watch: 'Watch' };

export function PageListScreen() {
  const { pages, watch } = useServices();
  const [device, setDevice] = useState<PageDevice>('phone');
  const list = useAtomValue(device === 'phone' ? pages.phoneAtom : pages.watchAtom);
  const [arranging, setArranging] = useState(false);
  const [adding, setAdding] = useState(false);
  const [deleting, setDeleting] = useState<DataPage | null>(null);
  const hint = list.length === 1 ? 'The last page cannot be deleted.' : 'Changes save at once.';

  return (
    <Screen
      pushed
      scrolls={false}
      title="Data screens"
      footer={
        <EditorFooter
          note={`${list.length} of ${MAX_PAGES} pages. ${hint}`}
          add={{
            label: 'Add page',
            disabled: list.length === MAX_PAGES,
            onPress: () => setAdding(true),
          }}
          arranging={arranging}
          onArrange={setArranging}
        />
      }
    >
      {watch.available && (
        <View style={styles.devicePicker}>
          <Segmented<PageDevice>
            label="Device"
            options={DEVICES}
            value={device}
            onChange={setDevice}
          />
        </View>
      )}
      <PageList device={device} list={list} arranging={arranging} onDelete={setDeleting} />
      {adding && (
        <AddPageSheet device={device} existingPages={list} onClose={() => setAdding(false)} />
      )}
      {deleting && <DeletePageSheet page={deleting} onClose={() => setDeleting(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  devicePicker: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
