import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { useController } from '../../hooks/reactHookForm';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Drops the value when the field unmounts. */
  shouldUnregister?: boolean;
}

/** A `TextField` bound to a string field of a form from `useApiForm`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  shouldUnregister,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, shouldUnregister });
  // Keyboards append a space to a suggestion, which these two kinds never contain.
  const isTrimmed = fieldProps.kind === 'email' || fieldProps.kind === 'username';

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(isTrimmed ? text.trim() : text)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
