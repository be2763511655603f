import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/ui/button';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

interface Props {
  note: string;
  add: ButtonProps;
  arranging: boolean;
  onArrange(arranging: boolean): void;
}

export function EditorFooter({ note, add, arranging, onArrange }: Props) {
  return (
    <>
      <Text variant="caption" color="muted" centered>
        {note}
      </Text>
      <View style={styles.buttons}>
        <Button
          kind="secondary"
          label={arranging ? 'Done' : 'Arrange'}
          onPress={() => onArrange(!arranging)}
          style={styles.arrange}
        />
        <Button icon={Plus} style={styles.add} {...add} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  arrange: { minWidth: '38%' },
  add: { flex: 1 },
});
