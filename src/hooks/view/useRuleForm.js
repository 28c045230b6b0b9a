import { useFormik } from 'formik';
import { useRef } from 'react';
import { check } from '../../../rules/fields';
import useI18n from './useI18n';

/**
 * A formik form checked by a schema from `rules/`. `onSubmit` gets the clean values, and gives
 * back true once they are saved, or a problem to show beside its field. What she typed is never changed.
 */
export default function useRuleForm({ schema, initialValues, onSubmit }) {
  const { explain } = useI18n();
  const submitting = useRef(false);
  const formik = useFormik({
    initialValues,
    validateOnBlur: false,
    validate: (values) =>
      Object.fromEntries((check(schema, values).problems ?? []).map((it) => [it.field, it])),
    async onSubmit(values, { setFieldError, setStatus }) {
      const result = await onSubmit(check(schema, values).value);
      if (result?.field) setFieldError(result.field, result);
      setStatus(result);
    },
  });

  return {
    values: formik.values,
    dirty: formik.dirty,
    saved: formik.status === true,
    busy: formik.isSubmitting,
    /** A second tap while the first is being stored does nothing. */
    async submit() {
      if (submitting.current) return;
      submitting.current = true;
      await formik.submitForm().finally(() => (submitting.current = false));
    },
    field: (name) => ({
      value: formik.values[name],
      // A function of the field's latest value is also taken, as formik allows.
      onChange: (value) => formik.setFieldValue(name, value),
      error:
        formik.submitCount > 0 && formik.errors[name] ? explain(formik.errors[name]) : undefined,
    }),
  };
}
