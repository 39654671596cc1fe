import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { FONT } from '@/constants/scales';
import { createStyles } from '@/shared/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const AppText = memo(function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...props
}: AppTextProps) {
  const colorStyles = useColorStyles();
  const defaultColor = variant === 'caption' || variant === 'label' ? 'secondary' : 'text';
  return (
    <Text
      {...props}
      style={[
        styles[variant],
        colorStyles[color ?? defaultColor],
        align && { textAlign: align },
        style,
      ]}
    />
  );
});

const useColorStyles = createStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

function defineType(fontFamily: string, fontSize: number, lineHeight: number) {
  // The weight is for Chinese, which falls back to the device's font. Inter's comes with its family.
  const fontWeight = fontFamily === FONT.regular ? '400' : '600';
  return {
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight,
    fontSynthesis: 'none',
    flexShrink: 1,
  } as const;
}

const styles = StyleSheet.create({
  display: defineType(FONT.bold, 56, 64),
  title: defineType(FONT.bold, 24, 32),
  heading: defineType(FONT.bold, 20, 28),
  section: defineType(FONT.semibold, 16, 24),
  reading: defineType(FONT.regular, 18, 30),
  strong: defineType(FONT.semibold, 14, 20),
  body: defineType(FONT.regular, 14, 20),
  caption: defineType(FONT.regular, 13, 18),
  badge: defineType(FONT.semibold, 12, 16),
  label: { ...defineType(FONT.semibold, 12, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
});
