import { StyleSheet, View } from 'react-native';
import type { PageContent } from '@/core/fields/data-page';
import { slotLabel } from '@/core/fields/reading';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/touchable';
import { PageThumbnail } from './page-thumbnail';

export const PAGE_ROW_HEIGHT = 72;
/** Both lines still fit the row, whose height a drag relies on. */
const LARGEST_TEXT = 1.6;

export function PageRow({ page, ...press }: { page: Omit<PageContent, 'id'> } & TouchableProps) {
  const line = { numberOfLines: 1, maxFontSizeMultiplier: LARGEST_TEXT };
  const content =
    page.kind === 'map' ? 'Your trace and your route' : page.slots.map(slotLabel).join(', ');
  return (
    <Touchable aria-label={page.name} accessibilityHint={content} style={styles.row} {...press}>
      <PageThumbnail page={page} />
      <View style={styles.words}>
        <Text variant="strong" {...line}>
          {page.name}
        </Text>
        <Text variant="caption" color="muted" {...line}>
          {content}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    height: PAGE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
});
