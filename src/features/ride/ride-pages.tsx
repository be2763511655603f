import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '@/ui/theme';
import { useSize } from '@/ui/use-size';
import { FieldPicker } from '../editor/field-picker';
import { ClimbPage } from '../guidance/climb-page';
import { MapPage } from '../map/map-page';
import { useAtomInView } from '../use-atom-in-view';
import { useServices } from '../use-services';
import { FieldsPage, type SlotPlace } from './fields-page';
import { PausedFrame, RideBar } from './ride-bar';
import { SlidingPage } from './sliding-page';
import { usePaging } from './use-paging';

interface Props {
  inView: boolean;
  paused: boolean;
  /** Shown between the bar and the pages. */
  alerts: ReactNode;
}

const CLIMB_PAGE = { id: 'climb', name: 'Climb', kind: 'climb' } as const;

export function RidePages({ inView, paused, alerts }: Props) {
  const { pages, guidance } = useServices();
  const { colors } = useTheme();
  const ownPages = useAtomInView(pages.phoneAtom, inView);
  const hasClimbs = useAtomInView(guidance.hasClimbsAtom, inView);
  const shownPages = hasClimbs ? [...ownPages, CLIMB_PAGE] : ownPages;
  const [size, onLayout] = useSize();
  const paging = usePaging(
    shownPages.map(({ id }) => id),
    size?.width ?? 1,
  );
  const [changing, setChanging] = useState<SlotPlace | null>(null);

  return (
    <View style={styles.fill}>
      <RideBar
        paging={paging}
        pageName={shownPages[paging.index]!.name}
        inView={inView}
        paused={paused}
      />
      {alerts}
      <GestureDetector gesture={paging.swipe}>
        <View onLayout={onLayout} style={[styles.pages, { borderColor: colors.rule }]}>
          {size &&
            shownPages.map((page, index) => (
              <SlidingPage
                key={page.id}
                paging={paging}
                index={index}
                name={page.name}
                width={size.width}
              >
                {(showing) =>
                  page.kind === 'climb' ? (
                    <ClimbPage inView={inView && showing} />
                  ) : page.kind === 'map' ? (
                    <MapPage inView={inView && showing} />
                  ) : (
                    <FieldsPage
                      page={page}
                      size={size}
                      inView={inView && showing}
                      onChangeSlot={setChanging}
                    />
                  )
                }
              </SlidingPage>
            ))}
        </View>
      </GestureDetector>
      {paused && <PausedFrame />}
      {changing && <FieldPicker {...changing} onClose={() => setChanging(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pages: { flex: 1, minHeight: 96, overflow: 'hidden', borderTopWidth: 1, borderBottomWidth: 1 },
});
