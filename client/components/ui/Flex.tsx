import { View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, type SpaceName } from '@/constants/scales';

export interface FlexProps extends ViewProps {
  gap?: SpaceName;
  flex?: number;
  /** In a wrapping row: the width below which this box moves to the next line. */
  basis?: number;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap = 'none', flex, basis, align, justify, style, ...props }: FlexProps) {
  const sizing = basis ? { flexBasis: basis, flexGrow: flex ?? 1, flexShrink: 1 } : { flex };
  return (
    <View
      {...props}
      style={[{ ...sizing, gap: SPACE[gap], alignItems: align, justifyContent: justify }, style]}
    />
  );
}

export function Row({ wrap, style, ...props }: FlexProps & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
