import { useAtomValue } from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryOf, climbAhead } from '@/core/route/climbs';
import { restOfClimb } from '@/core/route/guidance';
import { gradePercentBetween } from '@/core/route/profile';
import { formatDistance, formatGrade, formatHeight, withUnit, type Measure } from '@/core/units';
import { Badge } from '@/ui/badge';
import { Stat } from '@/ui/stat';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { useSize, type Size } from '@/ui/use-size';
import { ClimbChart } from '../routes/climb-chart';
import { describeClimb } from '../routes/describe';
import { useSettings } from '../settings/use-settings';
import { useServices } from '../use-services';

const LOOK_AHEAD_M = 200;
/** A shorter page gives its room to the chart, which shows the grades too. */
const MIN_HEIGHT_FOR_GRADES_PT = 430;

export function ClimbPage({ inView }: { inView: boolean }) {
  const [size, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={styles.fill}>
      {inView && size && <LiveClimb {...size} />}
    </View>
  );
}

function LiveClimb({ width, height }: Size) {
  const progress = useAtomValue(useServices().guidance.progressAtom);
  const { units } = useSettings();
  if (!progress?.route.profile) return null;

  const { route, alongM } = progress;
  const { profile } = progress.route;
  const climb = climbAhead(route.climbs, alongM);
  if (!climb) {
    const remaining = withUnit(formatDistance(route.distanceM - alongM, units));
    return <Empty icon={Flag} title="No more climbs" detail={`${remaining} to the finish`} />;
  }

  const rest = restOfClimb(route, alongM);
  const number = `${route.climbs.indexOf(climb) + 1} of ${route.climbs.length}`;
  const category = categoryOf(climb);
  const figurePt = Math.min(width / 6.4, height / 7);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text variant="heading">{rest ? `Climb ${number}` : `Next climb, ${number}`}</Text>
          <Text color="muted">{describeClimb(climb, units)}</Text>
        </View>
        {category && <Badge label={category} />}
      </View>
      <Figures
        size={figurePt}
        values={
          rest
            ? {
                'To the top': formatDistance(rest.distanceToTopM, units),
                'Height to go': formatHeight(rest.heightToTopM, units),
              }
            : {
                'Starts in': formatDistance(climb.startM - alongM, units),
                Height: formatHeight(climb.heightM, units),
              }
        }
      />
      <View style={styles.chart}>
        <ClimbChart
          profile={profile}
          climb={climb}
          units={units}
          riderM={rest ? alongM : undefined}
        />
      </View>
      {rest && height >= MIN_HEIGHT_FOR_GRADES_PT && (
        <Figures
          size={figurePt * 0.7}
          values={{
            'Grade ahead': formatGrade(
              gradePercentBetween(
                profile,
                alongM,
                alongM + Math.min(LOOK_AHEAD_M, rest.distanceToTopM),
              ),
            ),
            'Grade to top': formatGrade((100 * rest.heightToTopM) / rest.distanceToTopM),
          }}
        />
      )}
    </>
  );
}

const Figure = memo(Stat);

function Figures({ values, size }: { values: Record<string, Measure>; size: number }) {
  const rule = { borderColor: useTheme().colors.rule };
  return (
    <View style={[styles.figures, rule]}>
      {Object.entries(values).map(([label, measure], index) => (
        <View key={label} style={[styles.figure, index > 0 && styles.divided, rule]}>
          <Figure label={label} size={size} {...measure} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  figures: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  figure: { flex: 1, paddingLeft: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
  divided: { borderLeftWidth: StyleSheet.hairlineWidth },
  chart: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
