import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryOf } from '@/core/route/climbs';
import type { Climb, PlannedRoute } from '@/core/route/route';
import { formatDistance, formatHeight, withUnit, type Units } from '@/core/units';
import { Badge } from '@/ui/badge';
import { Row, Section } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { ClimbChart } from './climb-chart';
import { describeClimb } from './describe';

const ROWS_AT_A_TIME = 20;

interface Props {
  route: PlannedRoute;
  units: Units;
}

export function ClimbList({ route: { climbs, profile }, units }: Props) {
  const [opened, setOpened] = useState<Climb | null>(null);
  function renderRow(climb: Climb) {
    const category = categoryOf(climb);
    const start = withUnit(formatDistance(climb.startM, units));
    return (
      <Row
        key={climb.startM}
        title={describeClimb(climb, units)}
        detail={`After ${start} · ${withUnit(formatHeight(climb.heightM, units))} up`}
        onPress={() => setOpened(climb)}
      >
        {category && <Badge label={category} />}
      </Row>
    );
  }
  return (
    <>
      <LongSection title="Climbs" items={climbs} renderRow={renderRow} />
      {opened && profile && (
        <Sheet title={describeClimb(opened, units)} onClose={() => setOpened(null)}>
          <View style={styles.chart}>
            <ClimbChart profile={profile} climb={opened} units={units} />
          </View>
        </Sheet>
      )}
    </>
  );
}

export function WaypointList({ route: { waypoints, visits }, units }: Props) {
  const visited = new Set(visits.map(({ name }) => name));
  const unvisited = waypoints.filter(({ name }) => !visited.has(name));
  return (
    <LongSection
      title="Waypoints"
      items={[...visits, ...unvisited]}
      renderRow={(item, index) => (
        <Row
          key={index}
          icon={MapPin}
          title={item.name}
          value={
            'distanceM' in item ? withUnit(formatDistance(item.distanceM, units)) : 'Not on the way'
          }
        />
      )}
    />
  );
}

interface LongSectionProps<Item> {
  title: string;
  items: Item[];
  renderRow(item: Item, index: number): ReactNode;
}

function LongSection<Item>({ title, items, renderRow }: LongSectionProps<Item>) {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.slice(0, shown).map(renderRow)}
      {items.length > shown && (
        <Row title="Show more" tint="accent" onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ chart: { height: 240 } });
