import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { removeDraft, saveDraft, useDraftStore } from '../stores/draftStore';
import useRuleForm from './view/useRuleForm';

export { removeDraft };

/** The names of the forms that she has begun and not sent. */
export const useDraftNames = () => useDraftStore(useShallow(Object.keys));

/**
 * The draft of this `name` as it was when its form opened: the `values` that she had entered, if any,
 * and the `id` of the record that it is to become.
 */
export function useDraft(name) {
  const [draft] = useState(() => {
    const { id = randomUUID(), values } = useDraftStore.getState()[name] ?? {};
    return {
      id,
      values,
      save: (entered) => saveDraft(name, { id, values: entered }),
      remove: () => removeDraft(name),
    };
  });
  return draft;
}

/** A form for a new record, which outlives a restart. `onSubmit` gets its values with the record's `id`. */
export function useDraftForm({ name, schema, initialValues, onSubmit }) {
  const draft = useDraft(name);
  const form = useRuleForm({
    schema,
    initialValues: { ...initialValues, ...draft.values },
    onSubmit: (values) => onSubmit({ ...values, id: draft.id }),
  });
  const { values, saved } = form;
  const isRestored = Boolean(draft.values);
  const dirty = form.dirty || isRestored;
  useEffect(
    () => (dirty && !saved ? draft.save(values) : draft.remove()),
    [draft, dirty, saved, values],
  );
  return { ...form, dirty, isRestored, discard: draft.remove };
}
