// The zod resolver would add all of zod 4 to the bundle.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues } from 'react-hook-form';
import type { z } from 'zod/v3';

interface SubmitFormOptions<Values> {
  schema: z.ZodType<Values, z.ZodObjectDef, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit(values: Values): Promise<unknown> | void;
  /** Returns the text to show when `onSubmit` fails. What was typed stays in the form. */
  describeError?(error: unknown): string;
}

export function useSubmitForm<Values extends Record<string, string>>({
  schema,
  defaultValues,
  onSubmit,
  describeError = String,
}: SubmitFormOptions<Values>) {
  const { control, formState, handleSubmit, setError } = useForm<Values>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
    // On a TV, focusing a field opens a keyboard that covers the error.
    shouldFocusError: false,
  });
  const { isSubmitting, errors } = formState;

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void handleSubmit(submitValues)();
  }

  return { control, submitForm, isSubmitting, errorMessage: errors.root?.message };
}
