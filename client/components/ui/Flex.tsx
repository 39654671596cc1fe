import { StyleSheet, View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, type SpaceName } from '@/constants/scales';

export interface FlexProps extends ViewProps {
  gap?: SpaceName;
  flex?: number;
  /** In a wrapping row: the width below which this box moves to the next line. */
  basis?: number;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
}

type RowProps = FlexProps & { wrap?: boolean };

/**
 * On the web a registered style is a set of classes, and an inline one is compiled per render.
 * Entries are never freed, so pass a computed size in `style`.
 */
const layoutStyles: Record<string, ViewStyle> = {};

function renderFlexBox(
  flexDirection: 'row' | 'column',
  { gap = 'none', flex, basis, align, justify, wrap, style, ...props }: RowProps,
) {
  const key = [flexDirection, gap, flex, basis, align, justify, wrap].join();
  layoutStyles[key] ??= StyleSheet.create({
    layout: {
      flexDirection,
      flexWrap: wrap ? 'wrap' : undefined,
      gap: SPACE[gap],
      alignItems: align,
      justifyContent: justify,
      ...(basis ? { flexBasis: basis, flexGrow: flex ?? 1, flexShrink: 1 } : { flex }),
    },
  }).layout;
  return <View {...props} style={[layoutStyles[key], style]} />;
}

export function Column(props: FlexProps) {
  return renderFlexBox('column', props);
}

export function Row(props: RowProps) {
  return renderFlexBox('row', { gap: 'sm', align: 'center', ...props });
}
