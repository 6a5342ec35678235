import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { ChipGroup, type Option } from './ChipGroup';
import { DateTimeField } from './DateTimeField';
import { FieldFrame } from './FieldFrame';
import { Stepper } from './Stepper';
import { useController } from '../../hooks/reactHookForm';
import { type FieldSchema, getRequirement } from '../../models/fieldRules';

// Like `FormTextField`, each of these is bound to a field of a form from `useApiForm`.

interface FormControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormControlProps<Values, Output> & { options: readonly Option<string>[] }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormControlProps<Values, Output> & {
  mode: 'date' | 'time';
  minDate?: string;
  maxDate?: string;
}) {
  const { field, fieldState } = useController({ control, name });

  return (
    <DateTimeField
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...fieldProps}
    />
  );
}

interface FormStepperProps {
  /** The field's number schema. */
  limits: FieldSchema;
  step?: number;
  /** Common values, shown as chips. */
  presets?: readonly number[];
  formatValue?: (value: number) => string;
}

export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  limits,
  step,
  presets,
  formatValue = String,
}: FormControlProps<Values, Output> & FormStepperProps) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Stepper
        label={label}
        value={field.value}
        valueText={formatValue(field.value)}
        min={getRequirement(limits, 'min_value') ?? -Infinity}
        max={getRequirement(limits, 'max_value') ?? Infinity}
        step={step}
        onChange={field.onChange}
      />
      {presets && (
        <ChipGroup
          isScrollable
          label={label}
          options={presets.map((value) => ({ value, label: formatValue(value) }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </FieldFrame>
  );
}
