import { useRef } from 'react';
import { get, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { dismissToast } from '../feedback';

/**
 * A form that submits to the server and keeps what was typed when that fails.
 *
 * @param {object} options
 * @param {object} options.defaultValues Named as in the request, so that the server's errors find their fields.
 * @param {(values: object, argument?: any) => Promise<any>} options.onSubmit
 * @param {(result: any, argument?: any) => void} [options.onSuccess]
 * @param {Record<string, string>} [options.fieldNames] The form's name for a request field, where the two differ.
 */
export function useApiForm({ defaultValues, onSubmit, onSuccess, fieldNames = {} }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const isSaved = useRef(false);
  const isSubmitting = useRef(false);
  const { errors, isDirty } = form.formState;

  function showFailure(error) {
    const field = error.fieldErrors?.[0]?.field;
    const name = fieldNames[field] ?? field;
    if (name && get(form.getValues(), name) !== undefined)
      form.setError(name, { message: error.code }, { shouldFocus: true });
    else form.setError('root.server', { message: describeError(error) });
  }

  async function sendValues(values, argument) {
    let result;
    try {
      result = await onSubmit(values, argument);
    } catch (error) {
      return showFailure(error);
    }
    isSaved.current = true;
    onSuccess?.(result, argument);
    form.reset(values);
  }

  /** `argument` reaches `onSubmit` and `onSuccess`, for a form with two buttons. */
  async function submit(argument) {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    // An earlier success message would contradict this form's error.
    dismissToast();
    await form.handleSubmit((values) => sendValues(values, argument))();
    isSubmitting.current = false;
  }

  const hasFieldError = Object.keys(errors).some((name) => name !== 'root');
  return {
    ...form,
    submit,
    isPending: form.formState.isSubmitting,
    isDirty,
    /** True once a submission has succeeded, including while `onSuccess` navigates away. */
    hasSaved: () => isSaved.current,
    errorMessage: errors.root?.server?.message ?? (hasFieldError ? t('common.checkFields') : null),
  };
}

/** Leaves out a blank optional value, which the server would refuse as text. */
export function omitBlank(text) {
  return text?.trim() || undefined;
}
