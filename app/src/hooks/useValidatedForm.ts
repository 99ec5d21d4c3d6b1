import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAction, type ActionStatus } from './useAction';

export interface ValidatedForm<Values extends FieldValues> {
  control: Control<Values>;
  status: ActionStatus;
  submit(): void;
}

/** `onSubmit` receives the schema's normalised output. */
export function useValidatedForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<Values>,
  onSubmit: (values: NoInfer<Values>) => Promise<unknown>,
): ValidatedForm<Values> {
  const { control, handleSubmit } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const action = useAction(onSubmit);
  return {
    control,
    status: action,
    submit: () => void handleSubmit((values) => action.run(values))(),
  };
}
