import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { check } from '../../../rules/fields';
import useI18n from './useI18n';

/**
 * A formik form checked by a schema from `rules/`. `onSubmit` gets the clean values, and gives
 * back true once they are saved, or a problem to show beside its field. What she typed is never changed.
 * `initialValues` names the fields in the order in which they are drawn.
 */
export default function useRuleForm({ schema, initialValues, onSubmit }) {
  const { explain } = useI18n();
  const submitting = useRef(false);
  const [isPreparing, setIsPreparing] = useState(false);
  const [refusal, setRefusal] = useState();

  const problemsIn = (values) =>
    Object.fromEntries((check(schema, values).problems ?? []).map((it) => [it.field, it]));

  const formik = useFormik({
    initialValues,
    validateOnBlur: false,
    validate: problemsIn,
    async onSubmit(values, { setFieldError, setStatus }) {
      const result = await onSubmit(check(schema, values).value);
      if (result?.field) setFieldError(result.field, result);
      setStatus(result);
      return result;
    },
  });
  // Before her first try a change is not checked, since that draws the form again for each letter.
  const showsProblems = formik.submitCount > 0;
  const problems = showsProblems ? formik.errors : {};

  const field = (name) => ({
    value: formik.values[name],
    // A function of the field's latest value is also taken, as formik allows.
    onChange: (value) => formik.setFieldValue(name, value, showsProblems),
    error: problems[name] && explain(problems[name]),
    revealOn: refusal?.field === name ? refusal : undefined,
  });

  return {
    values: formik.values,
    problems,
    dirty: formik.dirty || isPreparing,
    saved: formik.status === true,
    busy: formik.isSubmitting || isPreparing,
    /** A second tap while the first is being stored does nothing. The page scrolls to the first error. */
    async submit() {
      if (submitting.current || isPreparing) return;
      submitting.current = true;
      const result = await formik.submitForm().finally(() => (submitting.current = false));
      const found = problemsIn(formik.values);
      setRefusal({ field: result?.field ?? Object.keys(initialValues).find((it) => found[it]) });
    },
    field,
    /** A field of photos. The form cannot be sent while one is being prepared. */
    photoField: (name) => ({ ...field(name), onPreparing: setIsPreparing }),
  };
}
