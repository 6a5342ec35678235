import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import type { DefaultValues, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { type GenericSchema, message } from 'valibot';

import { useForm } from './reactHookForm';
import { i18n } from '../i18n';
import { translateIssue } from '../i18n/translateIssue';
import { getErrorMessage, getErrorResponse } from '../services/api/errors';
import type { ErrorReason } from '../services/api/generated';
import { showBanner } from '../services/banners';

interface ApiFormOptions<Values extends FieldValues, Body> {
  /** A request body's schema from `generated/valibot.gen`, so that the server declares each rule once. */
  schema: GenericSchema<Values, Body>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Its mutation needs `meta.isErrorHandled`, because the form shows what it throws. */
  onSubmit: (body: Body) => Promise<unknown>;
  /** The field that shows each refusal. Any other error appears as a banner. */
  fieldByReason?: Partial<Record<ErrorReason, NoInfer<FieldPath<Values>>>>;
  getMessage?: (error: unknown) => string;
}

interface ApiForm<Values extends FieldValues, Body> extends UseFormReturn<Values, unknown, Body> {
  submit: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
}

/** A form that validates like the server and shows the server's refusals beside their fields. */
export function useApiForm<Values extends FieldValues, Body>({
  schema,
  defaultValues,
  onSubmit,
  fieldByReason = {},
  getMessage = getErrorMessage,
}: ApiFormOptions<Values, Body>): ApiForm<Values, Body> {
  const form = useForm<Values, unknown, Body>({
    resolver: standardSchemaResolver(message(schema, translateIssue)),
    defaultValues,
  });
  const { isDirty, isSubmitting } = form.formState;
  const [isSaved, setIsSaved] = useState(false);

  function showError(error: unknown): void {
    const response = getErrorResponse(error);
    const refusedField = response && fieldByReason[response.reason];
    const invalidFields = response?.fields?.filter(({ field }) => field in form.getValues()) ?? [];

    if (refusedField) {
      form.setError(refusedField, { message: getMessage(error) }, { shouldFocus: true });
    } else if (invalidFields.length === 0) {
      showBanner('danger', getMessage(error));
    }
    for (const { field, reason } of invalidFields) {
      form.setError(field as FieldPath<Values>, { message: i18n.t(`errors.fields.${reason}`) });
    }
  }

  const validateAndSubmit = form.handleSubmit(async (body) => {
    try {
      await onSubmit(body);
      setIsSaved(true);
    } catch (error) {
      showError(error);
    }
  });

  function submit(): void {
    if (!isSubmitting) {
      void validateAndSubmit();
    }
  }

  return { ...form, submit, isSubmitting, hasUnsavedChanges: isDirty && !isSubmitting && !isSaved };
}
