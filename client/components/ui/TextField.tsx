import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, CORNER, FONT, SPACE } from '@/constants/scales';
import { createStyles, useColors } from '@/shared/theme';
import { AppText } from './AppText';
import { Column, type FlexProps } from './Flex';
import { Icon, type IconName } from './Icon';

/**
 * Makes typing replace a field's value. The web's `selectTextOnFocus` selects after a timeout,
 * by when a fast typist's digits have already been appended to the old number.
 */
export const SELECT_ON_FOCUS = Platform.select<
  Pick<TextInputProps, 'onFocus' | 'selectTextOnFocus'>
>({
  web: { onFocus: (event) => (event.target as unknown as HTMLInputElement).select() },
  default: { selectTextOnFocus: true },
});

export interface FieldProps extends Pick<FlexProps, 'flex' | 'basis'> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  width?: number;
}

/** A control with its label above and its error or hint below. */
export function Field({
  label,
  hideLabel,
  error,
  hint,
  flex,
  basis,
  width,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs" flex={flex} basis={basis} style={{ width }}>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <AppText variant="caption" color="error" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A unit, or a control, at the end of the field. */
  suffix?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  flex,
  basis,
  width,
  icon,
  suffix,
  textAlign,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, error, hint, flex, basis, width }}>
      <View
        style={[
          styles.frame,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondary}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, { textAlign }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {typeof suffix === 'string' ? (
          <AppText variant="caption" numberOfLines={1} style={styles.unit}>
            {suffix}
          </AppText>
        ) : (
          suffix
        )}
      </View>
    </Field>
  );
}

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={props.label}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  readOnly: { borderColor: colors.divider, backgroundColor: colors.inset },
  focused: { borderColor: colors.focus, boxShadow: `inset 0 0 0 1px ${colors.focus}` },
  invalid: { borderColor: colors.error },
  icon: { paddingLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: SPACE.md,
    color: colors.text,
    fontFamily: FONT.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A device grows a multiline input with its text. `fieldSizing` makes a browser do the same.
  multiline: {
    minHeight: 66,
    paddingVertical: 11,
    lineHeight: 22,
    textAlignVertical: 'top',
    fieldSizing: 'content',
  },
  unit: { flexShrink: 0, maxWidth: '55%', paddingRight: SPACE.md },
}));
