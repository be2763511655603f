import { useAtomValue } from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import { Section, SwitchRow } from '@/ui/list';
import { useAction } from '../notices/use-action';
import { useSettings } from '../settings/use-settings';
import { useServices } from '../use-services';
import { WHERE_TO_ALLOW } from './where-to-allow';

export function HealthSettings() {
  const { health, settings } = useServices();
  const { saveToHealth } = useSettings();
  const status = useAtomValue(health.permission.statusAtom);
  const change = useAction('Could not save the setting', async (on: boolean) => {
    await settings.update({ saveToHealth: on });
    if (on && status === 'undetermined') await health.permission.request();
  });

  if (!health.available) return null;
  return (
    <Section
      title="Apple Health"
      note={saveToHealth && status === 'denied' ? WHERE_TO_ALLOW : undefined}
    >
      <SwitchRow
        icon={Heart}
        title="Save rides to Health"
        detail="Each finished ride becomes a workout."
        on={saveToHealth}
        onChange={change.run}
      />
    </Section>
  );
}
