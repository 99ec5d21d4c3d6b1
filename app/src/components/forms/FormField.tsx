import type { ValidationCode } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldError as FormError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import type { Mask } from '../../i18n/masks';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { MaskedField } from '../ui/MaskedField';
import { FieldError, TextField, type TextFieldProps } from '../ui/TextField';

interface Binding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

type FormFieldProps<Values extends FieldValues> = Binding<Values> &
  TextFieldProps & { mask?: Mask };

export function useValidationMessage(
  error: Pick<FormError, 'message'> | undefined,
): string | undefined {
  const { t } = useTranslator();
  return error?.message && t(`validation.${error.message as ValidationCode}`);
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  mask,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const {
    field: { onChange, name: _name, disabled: _disabled, ...field },
    fieldState,
  } = useController({ control, name });
  const fieldProps = {
    ...props,
    ...field,
    onChangeText: onChange,
    error: useValidationMessage(fieldState.error) ?? props.error,
  };
  return mask ? <MaskedField mask={mask} {...fieldProps} /> : <TextField {...fieldProps} />;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: FormFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslator();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('field.passwordHint') : undefined}
      trailing={
        <Button
          label={t(isVisible ? 'field.hidePassword' : 'field.showPassword')}
          icon={isVisible ? 'eye-off' : 'eye'}
          size="icon"
          variant="ghost"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function FormCheckbox<Values extends FieldValues>({
  label,
  ...binding
}: Binding<Values> & { label: string }): ReactNode {
  const { field, fieldState } = useController(binding);
  return (
    <View>
      <Checkbox label={label} isChecked={field.value} onChange={field.onChange} />
      <FieldError message={useValidationMessage(fieldState.error)} />
    </View>
  );
}
