import { Image } from 'react-native';
import logoImage from '@/assets/logo.png';

export function Logo({ size = 44 }: { size?: number }) {
  return <Image source={logoImage} aria-hidden style={{ width: size, height: size }} />;
}
