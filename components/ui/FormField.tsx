import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues> = FieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name'> & {
    /** What is wrong with the text, if anything. */
    faultOf(text: string): string | undefined;
  };

export function FormField<Values extends FieldValues>({
  control,
  name,
  faultOf,
  ...rest
}: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name, rules: { validate: (text) => faultOf(text) === undefined } });
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={invalid ? faultOf(value) : undefined}
    />
  );
}
