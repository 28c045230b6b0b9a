import { cleanText, textLength } from '../../../rules/text';
import { withSuggestion } from '../../helpers/suggestions';
import useI18n from '../../hooks/view/useI18n';
import useRuleForm from '../../hooks/view/useRuleForm';
import AppDialog from '../atoms/AppDialog';
import AppText from '../atoms/AppText';
import TextField from '../atoms/TextField';
import DraftLine from '../molecules/DraftLine';
import RadioGroup from '../molecules/RadioGroup';

/**
 * Asks for the one text field of `schema`, with a live counter. It closes once `onSave` gives true,
 * and shows a problem that it gives instead. `draftText` is what she typed earlier and did not send.
 */
export default function TextDialog({
  title,
  about,
  schema,
  initialText = '',
  draftText,
  suggestions,
  confirm,
  onChangeText,
  onSave,
  onClose,
  children,
}) {
  const { t } = useI18n();
  const [[name, rule]] = Object.entries(schema.fields);
  const form = useRuleForm({
    schema,
    initialValues: { [name]: draftText ?? initialText },
    async onSubmit(values) {
      const result = await onSave(values);
      if (result === true) onClose();
      return result;
    },
  });
  const text = form.field(name);
  function change(value) {
    text.onChange(value);
    onChangeText?.(value);
  }
  return (
    <AppDialog
      title={title}
      holdsInput={text.value.trim() !== initialText.trim()}
      onCancel={onClose}
      confirm={{ ...confirm, busy: form.busy, onPress: form.submit }}
    >
      {about && <AppText color="muted">{about}</AppText>}
      {children}
      {draftText && <DraftLine state="restored" />}
      <TextField
        {...text}
        onChange={change}
        multiline
        autoFocus={!suggestions}
        label={t(`labels.${name}`)}
        counter={`${textLength(cleanText(text.value))}/${rule.meta().shape.maxLength}`}
      />
      {suggestions && (
        <RadioGroup
          hideLabel
          label={t('common.suggestions')}
          options={suggestions.map((it) => [it, it])}
          value={suggestions.find((it) => text.value.includes(it))}
          onChange={(it) => change(withSuggestion(text.value, it, suggestions))}
        />
      )}
    </AppDialog>
  );
}
