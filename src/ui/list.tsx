import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, touch, useTheme, type ColorName } from './theme';
import { Touchable } from './touchable';

interface SectionProps {
  title?: string;
  note?: string;
  children: ReactNode;
}

/** A titled group of `Row`s and `Block`s. */
export function Section({ title, note, children }: SectionProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.inset}>
          {title}
        </Text>
      )}
      <View style={[styles.group, { backgroundColor: colors.surface }]}>
        <View style={styles.hideFirstRule}>{children}</View>
      </View>
      {note !== undefined && (
        <Text variant="caption" color="muted" style={styles.inset}>
          {note}
        </Text>
      )}
    </View>
  );
}

/** Free content in a section. */
export function Block({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return <View style={[styles.block, { borderColor: colors.rule }]}>{children}</View>;
}

interface RowProps {
  title: string;
  detail?: string;
  value?: string;
  icon?: LucideIcon;
  /** Makes the row an action in this colour, not a link to somewhere. */
  tint?: ColorName;
  onPress?(): void;
  disabled?: boolean;
  /** Shown at the end. It may be a control only if the row has no `onPress`. */
  children?: ReactNode;
}

export function Row({ title, detail, value, icon, tint, onPress, disabled, children }: RowProps) {
  const { colors } = useTheme();
  const style = [styles.block, styles.row, { borderColor: colors.rule }];
  const content = (
    <>
      {icon && <Icon icon={icon} color={tint ?? 'muted'} />}
      <View style={styles.words}>
        <Text color={tint}>{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={style}>
      {content}
      {!tint && <Icon icon={ChevronRight} color="muted" size={18} />}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  on: boolean;
  onChange(on: boolean): void;
}

export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row {...row}>
      <View>
        <Switch
          aria-label={row.title}
          value={on}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.muted }}
          thumbColor="white"
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  inset: { paddingHorizontal: space.lg },
  group: { borderRadius: radius.md, overflow: 'hidden' },
  hideFirstRule: { marginTop: -StyleSheet.hairlineWidth },
  block: { gap: space.md, padding: space.lg, borderTopWidth: StyleSheet.hairlineWidth },
  row: {
    minHeight: touch.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
  },
  words: { flex: 1, paddingVertical: space.sm },
  value: { maxWidth: '45%', textAlign: 'right' },
});
