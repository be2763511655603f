import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { font, useTheme, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variants[variant].fontSize > 20 ? 1.3 : 2}
      style={[variants[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontFamily: font.figures, fontSize: 34, lineHeight: 40 },
  heading: { fontFamily: font.figures, fontSize: 24, lineHeight: 29 },
  figure: { fontFamily: font.figures, fontSize: 28, fontVariant: ['tabular-nums'] },
  body: { fontFamily: font.text, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: font.strong, fontSize: 17, lineHeight: 23 },
  caption: { fontFamily: font.text, fontSize: 14, lineHeight: 19 },
  label: {
    fontFamily: font.strong,
    fontSize: 13,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
