import { STATUS_TONES } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import AppChip from '../atoms/AppChip';

export default function StatusChip({ status }) {
  const { t } = useI18n();
  return <AppChip label={t(`status.${status}`)} color={STATUS_TONES[status].chip} />;
}
