import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '@/api/api-error';
import { translateProblem } from '@/api/problem-message';
import { useAction } from './use-action';

interface FormSubmit {
  submit: () => Promise<void>;
  isSubmitting: boolean;
}

/** Validates `form`, then calls `save`. The server's field errors appear at the form fields of the same name. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown>,
  handleError?: (error: ApiError) => boolean,
): FormSubmit {
  const { t } = useTranslation();

  function showFieldErrors({ errors }: ApiError): boolean {
    const knownErrors = errors.filter(
      ({ field }) => field !== '' && form.getValues(field as FieldPath<Values>) !== undefined,
    );
    knownErrors.forEach((error, index) =>
      form.setError(
        error.field as FieldPath<Values>,
        { message: translateProblem(t, error) },
        { shouldFocus: index === 0 },
      ),
    );
    return knownErrors.length > 0;
  }

  const { run, isRunning } = useAction(
    () => form.handleSubmit(save)(),
    (error) => handleError?.(error) || showFieldErrors(error),
  );
  return { submit: () => run(), isSubmitting: isRunning };
}
