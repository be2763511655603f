import { formatDistance, formatDuration, formatNumber, withUnit } from '@/core/units';
import { Choice, Panel, useKnob, type PanelProps } from '../workbench/controls';
import type { SavedWorkout } from './workout-writer';

export function HealthPanel({ phone: { health } }: PanelProps) {
  const workouts = useKnob(health.workouts);
  return (
    <Panel title="Health">
      <Choice
        label="Health allows"
        knob={health.access}
        options={{
          Everything: 'all',
          'Workouts, distance': 'workoutsAndDistance',
          Nothing: 'none',
        }}
      />
      <Choice
        label="Saving"
        knob={health.failure}
        options={{ Works: 'none', Fails: 'beforeWorkout', 'Fails halfway': 'beforeRoute' }}
      />
      <p>Workouts received: {workouts.length}</p>
      {workouts.slice(-3).map((workout) => (
        <p key={workout.metadata.HKSyncIdentifier}>{describe(workout)}</p>
      ))}
    </Panel>
  );
}

function describe(workout: SavedWorkout): string {
  return [
    formatDuration((workout.endMs - workout.startMs) / 1000),
    withUnit(formatDistance(workout.distanceM, 'metric')),
    `${formatNumber(workout.energyKcal)} kcal`,
    `pauses: ${workout.events.filter(({ type }) => type === 'pause').length}`,
    `route points: ${workout.routePoints}`,
    `heart rates: ${workout.heartRateSamples}`,
  ].join(' · ');
}
