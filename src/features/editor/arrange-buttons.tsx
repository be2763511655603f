import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button';

interface Props {
  name: string;
  index: number;
  count: number;
  onMove(from: number, to: number): unknown;
  onDelete(): unknown;
}

/** All that a drag does, and deleting, as buttons. */
export function ArrangeButtons({ name, index, count, onMove, onDelete }: Props) {
  return (
    <View style={styles.row}>
      <IconButton
        label={`Move ${name} up`}
        icon={ArrowUp}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        label={`Move ${name} down`}
        icon={ArrowDown}
        disabled={index === count - 1}
        onPress={() => onMove(index, index + 1)}
      />
      <IconButton
        label={`Delete ${name}`}
        icon={Trash}
        color="danger"
        disabled={count === 1}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
