import { router } from 'expo-router';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import type { DataPage, PageDevice } from '@/core/fields/data-page';
import { clamp } from '@/core/math';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, touch, useTheme } from '@/ui/theme';
import { useSize, type Size } from '@/ui/use-size';
import { useServices } from '../use-services';
import { ArrangeButtons } from './arrange-buttons';
import type { Frame } from './draggable';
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
  const [viewport, onLayout] = useSize();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollViewRef);
  const movePage = (from: number, to: number) =>
    pages.move(device, from, to).catch(notices.failure('Could not move the page'));

  /** At an edge this brings the next row under the finger, so the list keeps scrolling. */
  function revealAdjacentRows(index: number, viewportHeight: number) {
    const minOffset = (index + 2) * PAGE_ROW_HEIGHT - viewportHeight;
    const maxOffset = (index - 1) * PAGE_ROW_HEIGHT;
    scrollViewRef.current?.scrollTo({ y: clamp(scrollOffset.get(), minOffset, maxOffset) });
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} onLayout={onLayout} style={styles.scrollView}>
      <View
        style={[
          styles.list,
          { height: list.length * PAGE_ROW_HEIGHT, backgroundColor: colors.fill },
        ]}
      >
        {viewport && (
          <Sortable
            items={list}
            getKey={({ id }) => id}
            getFrames={(rows) => rows.map((_, index) => getRowFrame(index, viewport))}
            scrollOffset={scrollOffset}
            onTargetChange={(index) => revealAdjacentRows(index, viewport.height)}
            onMove={movePage}
          >
            {({ item: page, index, frame, drag }) => (
              <View
                style={[
                  styles.row,
                  frame.y > 0 && styles.ruled,
                  { backgroundColor: colors.surface, borderColor: colors.rule },
                ]}
              >
                <PageRow page={page} onPress={() => router.push(`/pages/${page.id}`)} />
                {arranging ? (
                  <ArrangeButtons
                    name={page.name}
                    index={index}
                    count={list.length}
                    onMove={movePage}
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
      {device === 'phone' && (
        <Text variant="caption" color="muted" centered style={styles.hint}>
          In mid-ride, touch and hold a field to change it.
        </Text>
      )}
    </Animated.ScrollView>
  );
}

function getRowFrame(index: number, { width }: Size): Frame {
  return { x: 0, y: index * PAGE_ROW_HEIGHT, width, height: PAGE_ROW_HEIGHT };
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: space.lg, borderRadius: radius.md },
  list: { borderRadius: radius.md, overflow: 'hidden' },
  row: {
    height: PAGE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
  },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  handle: { width: touch.button, height: '100%', alignItems: 'center', justifyContent: 'center' },
  hint: { paddingVertical: space.lg },
});
