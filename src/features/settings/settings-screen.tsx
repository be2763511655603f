import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sun from 'lucide-react-native/icons/sun';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Block, Row, Section, SwitchRow } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { HealthSettings } from '../health/health-settings';
import { PermissionSettings } from '../permissions/permission-settings';
import { ProSettings } from '../pro/pro-settings';
import { AutoSegmentSettings } from '../segments/auto-segment-settings';
import { StravaSettings } from '../strava/strava-settings';
import { AccentPicker } from './accent-picker';
import { RiderSettings } from './rider-settings';
import { useSettings, useUpdateSettings } from './use-settings';

const UNITS = { metric: 'Metric', imperial: 'Imperial' };
const THEMES = { system: 'System', light: 'Light', dark: 'Dark' };

export function SettingsScreen() {
  const settings = useSettings();
  const update = useUpdateSettings();
  return (
    <Screen title="Settings">
      <Section title="On the bike">
        <Row icon={LayoutGrid} title="Data screens" onPress={() => router.push('/pages')} />
        <Row icon={Bluetooth} title="Sensors" onPress={() => router.push('/sensors')} />
        <SwitchRow
          icon={Sun}
          title="Keep the screen on"
          detail="During a ride. Uses more battery."
          on={settings.keepScreenOn}
          onChange={(keepScreenOn) => update({ keepScreenOn })}
        />
        <SwitchRow
          icon={Volume2}
          title="Voice"
          detail="Segments, climbs and wrong turns."
          on={settings.voice}
          onChange={(voice) => update({ voice })}
        />
      </Section>
      <Section title="Units">
        <Block>
          <Segmented
            label="Units"
            options={UNITS}
            value={settings.units}
            onChange={(units) => update({ units })}
          />
        </Block>
      </Section>
      <Section title="Appearance">
        <Block>
          <Segmented
            label="Theme"
            options={THEMES}
            value={settings.theme}
            onChange={(theme) => update({ theme })}
          />
          <AccentPicker value={settings.accent} onChange={(accent) => update({ accent })} />
        </Block>
      </Section>
      <RiderSettings />
      <AutoSegmentSettings />
      <HealthSettings />
      <StravaSettings />
      <ProSettings />
      <PermissionSettings />
    </Screen>
  );
}
