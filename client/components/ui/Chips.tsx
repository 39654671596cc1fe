import { Pressable } from 'react-native';
import { CORNER, MIN_TOUCH_SIZE, SPACE } from '@/constants/scales';
import { useCommonStrings } from '@/shared/i18n/locales';
import { createStyles } from '@/shared/theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
}

export function toOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  icon?: IconName;
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({ label, icon, selected = false, role = 'button', ...props }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      style={({ pressed }) => [
        styles.chip,
        selected && styles.selected,
        (pressed || props.disabled) && styles.dimmed,
      ]}
    >
      {icon && <Icon name={icon} color={color} size={16} />}
      <AppText variant="strong" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Tabs switch the content below; otherwise the chips are one choice. */
  isTabs?: boolean;
  disabled?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isTabs,
  disabled,
}: ChipGroupProps<Value>) {
  return (
    <Row wrap role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={useStyles().group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={isTabs ? 'tab' : 'radio'}
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** A chip group whose first chip, "All", clears the filter. */
export function FilterChips<Value>({
  options,
  allLabel,
  ...props
}: ChipGroupProps<Value | undefined> & { allLabel?: string }) {
  const t = useCommonStrings();
  return (
    <ChipGroup
      {...props}
      options={[{ value: undefined, label: allLabel ?? t('all') }, ...options]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  group: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dimmed: { opacity: 0.55 },
}));
