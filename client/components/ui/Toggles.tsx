import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/scales';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon } from './Icon';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function ToggleLabel({ label, hint }: Pick<ToggleProps, 'label' | 'hint'>) {
  return (
    <Column flex={1}>
      <AppText variant="strong">{label}</AppText>
      {hint ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

export function SwitchRow({ label, hint, value, onChange, disabled }: ToggleProps) {
  return (
    <View style={styles.row}>
      <ToggleLabel label={label} hint={hint} />
      <Switch aria-label={label} value={value} disabled={disabled} onValueChange={onChange} />
    </View>
  );
}

export function CheckboxRow({ label, hint, value, onChange, disabled }: ToggleProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, (pressed || disabled) && styles.dimmed]}
    >
      <Icon
        name={value ? 'check-square' : 'square'}
        color={value ? 'primary' : 'secondary'}
        size={22}
      />
      <ToggleLabel label={label} hint={hint} />
    </Pressable>
  );
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.55 },
});
