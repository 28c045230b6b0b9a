import { cleanText, textLength } from '../../../rules/text';
import useRuleForm from '../../hooks/view/useRuleForm';
import useWords from '../../hooks/view/useWords';
import Copy from '../atoms/Copy';
import Prompt from '../atoms/Prompt';
import TextField from '../atoms/TextField';
import Choices from '../molecules/Choices';

/** Asks for the one text field of `schema`, with a live counter. It closes once `onSave` succeeds. */
export default function TextPrompt({
  title,
  about,
  schema,
  initialText = '',
  suggestions,
  confirm,
  onSave,
  onClose,
}) {
  const { t } = useWords();
  const [[name, rule]] = Object.entries(schema.fields);
  const form = useRuleForm({
    schema,
    initialValues: { [name]: initialText },
    onSubmit: async (values) => (await onSave(values)) && onClose(),
  });
  const text = form.field(name);
  return (
    <Prompt
      title={title}
      holdsInput={form.dirty}
      onCancel={onClose}
      confirm={{ ...confirm, busy: form.busy, onPress: form.submit }}
    >
      {about && <Copy color="muted">{about}</Copy>}
      <TextField
        {...text}
        multiline
        autoFocus={!suggestions}
        label={t(`labels.${name}`)}
        counter={`${textLength(cleanText(text.value))}/${rule.meta().shape.maxLength}`}
      />
      {suggestions && (
        <Choices
          hideLabel
          label={t('common.suggestions')}
          options={suggestions.map((it) => [it, it])}
          value={text.value}
          onChange={text.onChange}
        />
      )}
    </Prompt>
  );
}
