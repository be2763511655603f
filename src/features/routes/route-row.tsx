import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedRoute } from '@/core/route/route';
import { Icon } from '@/ui/icon';
import { Outline } from '@/ui/outline';
import { Text } from '@/ui/text';
import { radius, space, touch, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useSettings } from '../settings/use-settings';
import { describeRoute } from './describe';
import { useSetActiveRoute } from './route-queries';

const OUTLINE_PT = 64;

interface Props {
  route: ListedRoute;
  active: boolean;
  first: boolean;
  last: boolean;
}

export const RouteRow = memo(function RouteRow({ route, active, first, last }: Props) {
  const { colors } = useTheme();
  const { units } = useSettings();
  const setActive = useSetActiveRoute();
  const tick = active
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.muted };
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.rule },
        first && styles.first,
        last && styles.last,
      ]}
    >
      <Touchable onPress={() => router.push(`/route/${route.id}`)} style={styles.link}>
        <Outline
          lines={route.outline}
          width={OUTLINE_PT}
          height={OUTLINE_PT}
          color={colors.route}
        />
        <View style={styles.words}>
          {active && (
            <Text variant="label" color="accent">
              Active
            </Text>
          )}
          <Text variant="strong" numberOfLines={2}>
            {route.name}
          </Text>
          <Text variant="caption" color="muted">
            {describeRoute(route, units)}
          </Text>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={`Follow ${route.name}`}
        aria-checked={active}
        onPress={() => setActive.run(active ? null : route.id)}
        style={styles.choose}
      >
        <View style={[styles.tick, tick]}>
          {active && <Icon icon={Check} color="onAccent" size={18} />}
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  first: { borderTopWidth: 0, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingLeft: space.sm,
  },
  words: { flex: 1 },
  choose: { width: touch.button, alignItems: 'center', justifyContent: 'center' },
  tick: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
});
