import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { clamp } from '@/core/math';
import { topOfM } from '@/core/route/climbs';
import { gradePercentBetween } from '@/core/route/profile';
import type { Climb, RouteProfile } from '@/core/route/route';
import { DISTANCE_UNIT, formatHeight, formatNumber, withUnit, type Units } from '@/core/units';
import { font, useTheme } from '@/ui/theme';
import { useSize, type Size } from '@/ui/use-size';
import { describeClimb } from './describe';
import { gradeColor, shapeHill, type HillShape } from './hill-shape';

/** In kilometres or miles. */
const SECTION_LENGTHS = [0.05, 0.1, 0.2, 0.25, 0.5, 1, 2, 5, 10];
const MIN_SECTION_PT = 32;
const MIN_LABELLED_PT = 26;
const AXIS_PT = 22;
const GRADE_LABEL_HEIGHT_PT = 30;
const RIDER_PT = 10;
/** The chart closes in on what is left of a long climb, but no further than this. */
const CLOSEST_VIEW_M = 2000;

interface Props {
  profile: RouteProfile;
  climb: Climb;
  units: Units;
  /** The rider's distance along the route, while they are on this climb. */
  riderM?: number;
}

/** A climb in sections, each with its grade as a colour and a number. It fills its parent. */
export function ClimbChart(props: Props) {
  const [size, onLayout] = useSize();
  return (
    <View
      accessible
      role="img"
      aria-label={`Profile of the climb, ${describeClimb(props.climb, props.units)}`}
      onLayout={onLayout}
      style={styles.fill}
    >
      {size && <Drawing {...props} {...size} />}
    </View>
  );
}

function Drawing({ profile, climb, units, riderM, width, height }: Props & Size) {
  const { colors } = useTheme();
  const topM = topOfM(climb);
  const visibleLengthM = Math.min(climb.lengthM, Math.max(topM - (riderM ?? 0), CLOSEST_VIEW_M));
  const sectionM =
    SECTION_LENGTHS.map((length) => length * DISTANCE_UNIT[units].inSi).find(
      (lengthM) => (lengthM / visibleLengthM) * width >= MIN_SECTION_PT,
    ) ?? visibleLengthM;
  const fromM = Math.max(
    climb.startM,
    topM - Math.ceil(visibleLengthM / sectionM + 0.5) * sectionM,
  );
  const groundY = height - AXIS_PT;
  const hill = useMemo(
    () =>
      shapeHill(profile, fromM, topM, {
        width,
        height: groundY,
        above: 26,
        below: GRADE_LABEL_HEIGHT_PT + RIDER_PT,
      }),
    [profile, fromM, topM, width, groundY],
  );
  const rider =
    riderM === undefined
      ? null
      : {
          ...hill.pointAt(riderM),
          completedPath: hill.area(fromM, riderM, groundY - GRADE_LABEL_HEIGHT_PT),
        };
  const layout = { profile, units, hill, fromM, topM, sectionM, groundY };
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Sections {...layout} />
      {rider && (
        <>
          <Path d={rider.completedPath} fill={colors.instrument} opacity={0.7} />
          <Circle
            cx={clamp(rider.x, RIDER_PT, width - RIDER_PT)}
            cy={rider.y}
            r={RIDER_PT}
            fill={colors.text}
            stroke={colors.instrument}
            strokeWidth={3}
          />
        </>
      )}
    </Svg>
  );
}

interface SectionsProps extends Pick<Props, 'profile' | 'units'> {
  hill: HillShape;
  fromM: number;
  topM: number;
  sectionM: number;
  groundY: number;
}

/** Counted back from the top, as the stones beside a mountain road are. */
const Sections = memo(function Sections(props: SectionsProps) {
  const { profile, units, hill, fromM, topM, sectionM, groundY } = props;
  const theme = useTheme();
  const { colors } = theme;
  const unit = DISTANCE_UNIT[units];
  const top = hill.pointAt(topM);
  const axis = { y: groundY + 17, fill: colors.muted, fontFamily: font.text, fontSize: 14 };

  function renderSection(index: number) {
    const endM = topM - index * sectionM;
    const startM = Math.max(fromM, endM - sectionM);
    const grade = gradePercentBetween(profile, startM, endM);
    const left = hill.pointAt(startM).x;
    const right = hill.pointAt(endM).x;
    return (
      <G key={index}>
        <Path
          d={hill.area(startM, endM)}
          fill={gradeColor(theme, grade)}
          stroke={colors.instrument}
        />
        {right - left >= MIN_LABELLED_PT && (
          <SvgText
            x={(left + right) / 2}
            y={groundY - 9}
            textAnchor="middle"
            fill={colors.onAccent}
            fontFamily={font.figures}
            fontSize={Math.min(20, (right - left) / 1.9)}
          >
            {`${formatNumber(grade)}%`}
          </SvgText>
        )}
        {index > 0 && right >= MIN_LABELLED_PT / 2 && (
          <SvgText x={right} textAnchor="middle" {...axis}>
            {Number(((index * sectionM) / unit.inSi).toFixed(2))}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <>
      {Array.from({ length: Math.ceil((topM - fromM - 1) / sectionM) }, (_, index) =>
        renderSection(index),
      )}
      <SvgText x={top.x} textAnchor="end" {...axis}>
        {unit.name}
      </SvgText>
      <SvgText x={top.x} textAnchor="end" {...axis} y={top.y - 12}>
        {withUnit(formatHeight(hill.highestM, units))}
      </SvgText>
    </>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
