import useI18n from '../../hooks/view/useI18n';
import StatusLine from './StatusLine';

/** Says that a form has a draft: `unfinished` beside its button, `restored` inside it. */
export default function DraftLine({ state = 'unfinished' }) {
  const { t } = useI18n();
  return <StatusLine icon="waiting" color="secondary" text={t(`form.${state}`)} />;
}
