import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/shared/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ name, color = 'secondary', size = 18 }: IconProps) {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
});
