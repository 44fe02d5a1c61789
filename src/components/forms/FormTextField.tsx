import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Column } from '../layout/Flex';
import { TextField, type TextFieldProps } from './TextField';
import { ValidationMessage } from './ValidationMessage';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'onChangeText' | 'onBlur' | 'isInvalid'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** False for a narrow field, whose parent shows the message at full width. */
  isMessageShown?: boolean;
}

/** A text field bound to a form, with its validation message. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  isMessageShown = true,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Column $gap="xs">
      <TextField
        {...fieldProps}
        ref={field.ref}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
      {isMessageShown && <ValidationMessage error={fieldState.error} />}
    </Column>
  );
}
