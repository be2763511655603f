import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DataSlot } from '@/core/fields/data-page';
import type { Scope } from '@/core/fields/field';
import { FIELDS, type FieldType } from '@/core/fields/field-table';
import type { Reading } from '@/core/fields/reading';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, touch, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { Rings } from '../pages/rings';
import { useSampleReading } from './use-sample-reading';

interface Props {
  title: string;
  types: FieldType[];
  requirement?: string;
  scope: Scope;
  chosen?: FieldType;
  startsOpen: boolean;
  onPick(type: FieldType): void;
}

export function FieldGroup({
  title,
  types,
  requirement,
  scope,
  chosen,
  startsOpen,
  onPick,
}: Props) {
  const { colors } = useTheme();
  const [open, setOpen] = useState(startsOpen);
  return (
    <View style={[styles.group, open && styles.openGroup, { borderColor: colors.rule }]}>
      <Touchable
        aria-label={`${title} fields`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <View style={styles.fill}>
          <Text variant="strong">{title}</Text>
          {requirement !== undefined && (
            <Text variant="caption" color="muted">
              {requirement}
            </Text>
          )}
        </View>
        <Text color="muted">{types.length}</Text>
        <Icon icon={open ? ChevronUp : ChevronDown} color="muted" size={18} />
      </Touchable>
      {open &&
        types.map((fieldType) => (
          <FieldOption
            key={fieldType}
            slot={{ fieldType, scope }}
            chosen={fieldType === chosen}
            onPress={() => onPick(fieldType)}
          />
        ))}
    </View>
  );
}

interface OptionProps {
  slot: DataSlot;
  chosen: boolean;
  onPress(): void;
}

function FieldOption({ slot, chosen, onPress }: OptionProps) {
  const { colors } = useTheme();
  const reading = useSampleReading()(slot);
  const { label } = reading;
  const { description } = FIELDS[slot.fieldType];
  return (
    <Touchable
      aria-label={chosen ? `${label}, chosen` : label}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.row, styles.option, chosen && { backgroundColor: colors.fill }]}
    >
      <View style={styles.check}>{chosen && <Icon icon={Check} color="accent" size={18} />}</View>
      <View style={styles.fill}>
        <Text>{label}</Text>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </View>
      <SampleValue {...reading} />
    </Touchable>
  );
}

function SampleValue({ text, unit, rings }: Reading) {
  if (rings) return <Rings rings={rings} width={92} height={48} />;
  return (
    <View style={styles.sample}>
      <Text variant="figure" style={styles.figure}>
        {text}
      </Text>
      {unit !== '' && (
        <Text variant="caption" color="muted">
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  group: { borderTopWidth: StyleSheet.hairlineWidth },
  openGroup: { paddingBottom: space.sm },
  row: {
    minHeight: touch.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  option: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, borderRadius: radius.md },
  check: { width: 18 },
  sample: { alignItems: 'flex-end' },
  figure: { fontSize: 20, lineHeight: 23 },
});
