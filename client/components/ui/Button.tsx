import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { ColorName } from '@/constants/colors';
import { CONTROL_HEIGHT, CORNER, MIN_TOUCH_SIZE, SPACE } from '@/constants/scales';
import { useIsOffline } from '@/shared/offline/connectivity';
import { useColors } from '@/shared/theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  main: { fill: 'coral', border: 'coral', label: 'onCoral' },
  primary: { fill: 'primary', border: 'primary', label: 'onPrimary' },
  outlined: { fill: 'card', border: 'border', label: 'text' },
  bare: { fill: null, border: null, label: 'text' },
  danger: { fill: 'errorFill', border: 'errorFill', label: 'error' },
} satisfies Record<string, Record<string, ColorName | null>>;

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  disabled?: boolean;
  /** Disables the action while the app is offline. */
  needsServer?: boolean;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'outlined',
  busy,
  disabled,
  needsServer,
}: ButtonProps) {
  const colors = useColors();
  const isOffline = useIsOffline();
  const isUnavailable = disabled || (needsServer && isOffline);
  const { fill, border, label: labelColor } = VARIANTS[variant];
  const variantStyle = fill && { backgroundColor: colors[fill], borderColor: colors[border] };
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={isUnavailable || busy}
      onPress={() => onPress()}
      style={[styles.button, variantStyle, isUnavailable && styles.disabled]}
    >
      <Row justify="center">
        {busy ? (
          <ActivityIndicator size={18} color={colors[labelColor]} aria-hidden />
        ) : (
          icon && <Icon name={icon} color={labelColor} />
        )}
        <AppText variant="strong" color={labelColor}>
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  disabled,
  color = 'text',
}: Omit<Action, 'needsServer'> & { icon: IconName; color?: ColorName }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.iconButton, (pressed || disabled) && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
  disabled: { opacity: 0.45 },
});
