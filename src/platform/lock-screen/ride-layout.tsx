import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { RideCard } from '@/features/lock-screen/platform';

// The widget extension has these as globals. Importing them would load @expo/ui into the app too.
declare const HStack: typeof Views.HStack;
declare const Image: typeof Views.Image;
declare const Spacer: typeof Views.Spacer;
declare const Text: typeof Views.Text;
declare const VStack: typeof Views.VStack;
declare const font: typeof Modifiers.font;
declare const foregroundStyle: typeof Modifiers.foregroundStyle;
declare const lineLimit: typeof Modifiers.lineLimit;
declare const minimumScaleFactor: typeof Modifiers.minimumScaleFactor;
declare const monospacedDigit: typeof Modifiers.monospacedDigit;
declare const opacity: typeof Modifiers.opacity;
declare const padding: typeof Modifiers.padding;

/** Babel serializes this function for the widget extension, so it cannot reference module scope. */
export function renderRideLayout(
  card: RideCard,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const statuses = {
    recording: { title: 'Recording', symbol: 'bicycle' },
    paused: { title: 'Paused', symbol: 'pause.fill' },
    stale: { title: 'No recent update', symbol: 'exclamationmark.triangle.fill' },
  } as const;
  const status = statuses[environment.isStale ? 'stale' : card.paused ? 'paused' : 'recording'];
  const muted = foregroundStyle({ type: 'hierarchical', style: 'secondary' });
  const getTextModifiers = (size: number) => [
    font({ size, weight: 'semibold' }),
    monospacedDigit(),
    lineLimit(1),
    minimumScaleFactor(0.5),
  ];

  const renderIcon = () => <Image systemName={status.symbol} size={15} />;

  const renderField = (reading: RideCard['fields'][number]) => (
    <VStack alignment="leading" spacing={0}>
      <Text modifiers={getTextModifiers(12).concat(muted)}>{reading.label.toUpperCase()}</Text>
      <HStack alignment="firstTextBaseline" spacing={3}>
        <Text modifiers={getTextModifiers(34)}>{reading.text}</Text>
        <Text modifiers={getTextModifiers(13).concat(muted)}>{reading.unit}</Text>
      </HStack>
    </VStack>
  );

  const renderPanel = (readings: RideCard['fields'], inset: number) => (
    <VStack alignment="leading" spacing={inset / 2} modifiers={[padding({ all: inset })]}>
      <HStack spacing={6}>
        {renderIcon()}
        <Text modifiers={getTextModifiers(15)}>{status.title}</Text>
        <Spacer />
      </HStack>
      <HStack modifiers={[opacity(environment.isStale ? 0.5 : 1)]}>
        {readings.flatMap((reading, index) =>
          index === 0 ? [renderField(reading)] : [<Spacer key={index} />, renderField(reading)],
        )}
      </HStack>
    </VStack>
  );

  return {
    banner: renderPanel(card.fields, 16),
    bannerSmall: renderPanel(card.fields.slice(0, 1), 6),
    expandedBottom: renderPanel(card.fields, 8),
    compactLeading: renderIcon(),
    compactTrailing: <Text modifiers={getTextModifiers(15)}>{card.fields[0]?.text ?? ''}</Text>,
    minimal: renderIcon(),
  };
}
