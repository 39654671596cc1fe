export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpaceName = keyof typeof SPACE;

export const CORNER = { small: 10, control: 14, card: 20, pill: 28 };

export const CARD_PADDING = 20;
export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;

export const FONT = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};
