import useI18n from '../../hooks/view/useI18n';
import { statusFills } from '../../styles';
import AppChip from '../atoms/AppChip';

export default function StatusChip({ status }) {
  const { t } = useI18n();
  return <AppChip label={t(`status.${status}`)} style={statusFills[status]} />;
}
