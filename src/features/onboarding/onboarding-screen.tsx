import type { LucideIcon } from 'lucide-react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import { useAction } from '../notices/use-action';
import type { Permission } from '../permissions/permission';
import { useServices } from '../use-services';
import { Illustration, LINES } from './illustration';

interface Card {
  icon: LucideIcon;
  line: string;
  title: string;
  reason: string;
  note: string;
  asksFor: Permission[];
}

function useCards(): Card[] {
  const { permissions, health } = useServices();
  const location = {
    icon: MapPin,
    line: LINES.road,
    title: 'Location',
    reason: 'Bike Computer records your route and speed, also with the screen off.',
    note: 'Your rides stay on this phone until you share them.',
    asksFor: [permissions.location],
  };
  const appleHealth = {
    icon: HeartPulse,
    line: LINES.pulse,
    title: 'Health',
    reason: 'Bike Computer reads heart rate and rings, saves rides.',
    note: 'Each ride becomes a cycling workout in Apple Health.',
    asksFor: [health.permission],
  };
  const motion = {
    icon: Mountain,
    line: LINES.hills,
    title: 'Motion and notifications',
    reason: 'The barometer measures your climbing far better than GPS can.',
    note: 'A notification tells you if recording stops or you leave your route.',
    asksFor: [permissions.motion, permissions.notifications],
  };
  return health.available ? [location, appleHealth, motion] : [location, motion];
}

export function OnboardingScreen() {
  const { settings, locale } = useServices();
  const cards = useCards();
  const [step, setStep] = useState(0);
  const card = cards[step]!;
  useAnnouncement(`${card.title}. ${card.reason}`);

  const advance = useAction('Could not go on', async (asksFor: Permission[]) => {
    for (const permission of asksFor) await permission.request();
    if (step + 1 < cards.length) setStep(step + 1);
    // The units are stored too, so that a later change of region leaves them alone.
    else await settings.update({ onboardingDone: true, units: locale.units });
  });

  return (
    <Screen
      title="Bike Computer"
      footer={
        <>
          <Button label="Allow" disabled={advance.busy} onPress={() => advance.run(card.asksFor)} />
          <Button
            kind="plain"
            label="Skip"
            disabled={advance.busy}
            onPress={() => advance.run([])}
          />
        </>
      }
    >
      <Illustration icon={card.icon} line={card.line} />
      <View style={styles.words}>
        <Text variant="label" color="muted">
          Step {step + 1} of {cards.length}
        </Text>
        <Text role="heading" aria-level={2} variant="heading">
          {card.title}
        </Text>
        <Text>{card.reason}</Text>
        <Text color="muted">{card.note}</Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { gap: space.sm } });
