import { router } from 'expo-router';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DataPage, PageDevice } from '@/core/fields/data-page';
import { Icon } from '@/ui/icon';
import { radius, space, touch, useTheme } from '@/ui/theme';
import { useSize } from '@/ui/use-size';
import { useServices } from '../use-services';
import { ArrangeButtons } from './arrange-buttons';
import { PAGE_ROW_HEIGHT, PageRow } from './page-row';
import { Sortable } from './sortable';

interface Props {
  device: PageDevice;
  list: DataPage[];
  arranging: boolean;
  onDelete(page: DataPage): void;
}

export function PageList({ device, list, arranging, onDelete }: Props) {
  const { pages, notices } = useServices();
  const { colors } = useTheme();
  const [size, onLayout] = useSize();
  const height = PAGE_ROW_HEIGHT;
  const move = (from: number, to: number) =>
    pages.move(device, from, to).catch(notices.failure('Could not move the page'));

  return (
    <View
      onLayout={onLayout}
      style={[styles.list, { height: list.length * height, backgroundColor: colors.fill }]}
    >
      {size && (
        <Sortable
          upAndDownOnly
          items={list}
          keyOf={({ id }) => id}
          layOut={(rows) => rows.map((_, row) => ({ ...size, x: 0, y: row * height, height }))}
          onMove={move}
        >
          {({ item: page, index, place, drag }) => (
            <View
              style={[
                styles.row,
                place.y > 0 && styles.ruled,
                { backgroundColor: colors.surface, borderColor: colors.rule },
              ]}
            >
              <PageRow page={page} onPress={() => router.push(`/pages/${page.id}`)} />
              {arranging ? (
                <ArrangeButtons
                  name={page.name}
                  index={index}
                  count={list.length}
                  onMove={move}
                  onDelete={() => onDelete(page)}
                />
              ) : (
                <GestureDetector gesture={drag}>
                  <View collapsable={false} style={styles.handle}>
                    <Icon icon={GripHorizontal} color="muted" />
                  </View>
                </GestureDetector>
              )}
            </View>
          )}
        </Sortable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radius.md, overflow: 'hidden' },
  row: {
    height: PAGE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
  },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  handle: { width: touch.button, height: '100%', alignItems: 'center', justifyContent: 'center' },
});
