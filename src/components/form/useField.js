import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

function isBlank(value) {
  return (
    value === null || value === undefined || (typeof value === 'string' ? value.trim() : value).length === 0
  );
}

/**
 * Binds a control to a form. The server owns the rules for a value; `findError` returns an error code only
 * for what must be checked before sending. A blank value is an error unless `isOptional`.
 */
export function useField({ form, name, isOptional, findError }) {
  const { t } = useTranslation();
  const validate = (value) => (isBlank(value) ? isOptional || 'required' : (findError?.(value) ?? true));
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } });
  const code = fieldState.error?.message;
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    focusRef: field.ref,
    error: code && t([`errors.${code}`, 'errors.invalid_value']),
  };
}
