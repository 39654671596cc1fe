import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Chip, ChipGroup, type Option } from './Chips';
import { DateField } from './DateField';
import { Row, type FlexProps } from './Flex';
import { SelectField, type SelectFieldProps } from './SelectField';
import {
  Field,
  SELECT_ON_FOCUS,
  TextField,
  type FieldProps,
  type TextFieldProps,
} from './TextField';
import { SwitchRow, toggleValue, type ToggleProps } from './Toggles';

/** A kit control's props, with its value bound to one field of a form. */
export type Bound<Values extends FieldValues, Props = unknown> = Omit<
  Props,
  'value' | 'onChange'
> & { control: Control<Values>; name: FieldPath<Values> };

type ChoiceProps = FieldProps & { options: readonly Option<unknown>[]; disabled?: boolean };

/** Fields side by side that stack when the screen is narrow. Give each a `basis`. */
export function FieldRow(props: FlexProps) {
  return <Row wrap gap="md" align="flex-start" {...props} />;
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, TextFieldProps>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormNumber<Values extends FieldValues>(props: Bound<Values, TextFieldProps>) {
  return <FormText inputMode="decimal" {...SELECT_ON_FOCUS} {...props} />;
}

function useBoundProps<Values extends FieldValues>({ control, name }: Bound<Values>) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: String(field.value ?? ''),
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}

export function FormDate<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, FieldProps>) {
  return <DateField {...useBoundProps({ control, name })} {...props} />;
}

export function FormSelect<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, SelectFieldProps>) {
  return <SelectField {...useBoundProps({ control, name })} {...props} />;
}

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, ToggleProps>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={Boolean(field.value)} onChange={field.onChange} {...props} />;
}

export function FormChoice<Values extends FieldValues>({
  control,
  name,
  options,
  disabled,
  ...props
}: Bound<Values, ChoiceProps>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...props}>
      <ChipGroup
        label={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        disabled={disabled}
      />
    </Field>
  );
}

export function FormMultiChoice<Values extends FieldValues>({
  control,
  name,
  options,
  disabled,
  ...props
}: Bound<Values, ChoiceProps>) {
  const { field } = useController({ control, name });
  const selectedValues: unknown[] = field.value ?? [];
  return (
    <Field {...props}>
      <Row wrap role="group" aria-label={props.label}>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            selected={selectedValues.includes(value)}
            disabled={disabled}
            onPress={() => field.onChange(toggleValue(selectedValues, value))}
          />
        ))}
      </Row>
    </Field>
  );
}
