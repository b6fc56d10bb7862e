import { isApiError } from '@anime/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import {
  useController,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { messageOf } from '../api/client';
import { Button } from './button';
import { Column } from './layout';
import { Notice } from './notice';
import { TextField, type TextFieldProps } from './text-field';

export interface ApiForm<Input extends FieldValues, Output = Input> extends UseFormReturn<Input, unknown, Output> {
  submit(): Promise<void>;
}

/** Checks with the contract's own schema, and puts the server's field errors on their fields. Typed text stays. */
export function useApiForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  send: (values: Output) => Promise<unknown>,
): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const fields = Object.entries((isApiError(error) && error.fields) || {}).filter(
        ([name]) => name in form.getValues(),
      );
      for (const [name, message] of fields) form.setError(name as Path<Input>, { message }, { shouldFocus: true });
      if (fields.length === 0) form.setError('root', { message: messageOf(error) });
    }
  });
  return { ...form, submit: async () => void (await submit()) };
}

interface FormPart<Input extends FieldValues, Output> {
  form: ApiForm<Input, Output>;
}

export function FormField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormPart<Input, Output> & TextFieldProps & { name: Path<Input> }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const onSubmitEditing = props.multiline ? undefined : form.submit;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      onSubmitEditing={onSubmitEditing}
      {...props}
    />
  );
}

/** With the error that belongs to no field above it. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  ...props
}: FormPart<Input, Output> & { label: string; kind?: 'danger'; disabled?: boolean }): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <Column gap={12}>
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
      <Button {...props} busy={isSubmitting} onPress={form.submit} />
    </Column>
  );
}
