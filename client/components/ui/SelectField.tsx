import { useState } from 'react';
import { FlatList, Pressable } from 'react-native';
import { CONTROL_HEIGHT, CORNER, SPACE } from '@/constants/scales';
import { useCommonStrings } from '@/shared/i18n/locales';
import { createStyles } from '@/shared/theme';
import { AppText } from './AppText';
import type { Option } from './Chips';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Field, SearchField, type FieldProps } from './TextField';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface SelectFieldProps extends FieldProps {
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
  /** Shown while `value` is empty. */
  placeholder?: string;
}

export function SelectField({
  options,
  value,
  onChange,
  disabled,
  placeholder,
  ...props
}: SelectFieldProps) {
  const t = useCommonStrings();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const optionLabel = options.find((option) => option.value === value)?.label ?? value;
  const selectedLabel = (!value && placeholder) || optionLabel;
  const matches = options.filter(({ label }) =>
    label.toLowerCase().includes(search.trim().toLowerCase()),
  );

  return (
    <Field {...props}>
      <Pressable
        role="button"
        aria-label={`${props.label}: ${selectedLabel || t('choose')}`}
        disabled={disabled}
        onPress={() => {
          setSearch('');
          setIsOpen(true);
        }}
        style={({ pressed }) => [styles.control, (pressed || disabled) && styles.inactive]}
      >
        <AppText color={selectedLabel ? 'text' : 'secondary'} style={styles.value}>
          {selectedLabel || t('choose')}
        </AppText>
        <Icon name="chevron-down" />
      </Pressable>
      {isOpen && (
        <Dialog hasList title={props.label} onClose={() => setIsOpen(false)}>
          {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
            <SearchField label={t('search')} value={search} onChangeText={setSearch} />
          )}
          <FlatList
            data={matches}
            keyboardShouldPersistTaps="handled"
            keyExtractor={(option) => option.value}
            renderItem={({ item }) => (
              <ListRow
                title={item.label}
                onPress={() => {
                  onChange(item.value);
                  setIsOpen(false);
                }}
              >
                {item.value === value && <Icon name="check" color="success" />}
              </ListRow>
            )}
          />
        </Dialog>
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  inactive: { borderColor: colors.divider, backgroundColor: colors.inset },
  value: { flex: 1, fontSize: 16 },
}));
