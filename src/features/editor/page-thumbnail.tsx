import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';
import type { DataPage } from '@/core/fields/data-page';
import { Icon } from '@/ui/icon';
import { useTheme } from '@/ui/theme';
import { layOutPage } from '../pages/page-layout';

const SIZE = { width: 34, height: 48 };
const GAP = 2;

export function PageThumbnail({ page }: { page: Pick<DataPage, 'kind' | 'slots'> }) {
  const { colors } = useTheme();
  if (page.kind === 'map') {
    return (
      <View style={[styles.map, { backgroundColor: colors.rule }]}>
        <Icon icon={MapIcon} color="accent" size={20} />
      </View>
    );
  }
  return (
    <View style={SIZE}>
      {layOutPage(page.slots, SIZE).map(({ x, y, width, height }, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            { left: x, top: y, width: width - GAP, height: height - GAP },
            { backgroundColor: index === 0 ? colors.accent : colors.rule },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', margin: GAP / 2, borderRadius: GAP },
  map: {
    width: SIZE.width - GAP,
    height: SIZE.height - GAP,
    margin: GAP / 2,
    borderRadius: GAP,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
