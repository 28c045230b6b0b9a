import useI18n from '../../hooks/view/useI18n';
import StatusLine from './StatusLine';

const LOOKS = { coming: { icon: 'waiting', color: 'secondary' } };

/** That the office has no photo of a completed job, and whether one is `coming` or `missing`. */
export default function ProofLine({ state, hasPay }) {
  const { t } = useI18n();
  return (
    <StatusLine
      {...LOOKS[state]}
      text={t(hasPay ? 'proof.payWaits' : 'proof.officeWaits')}
      detail={t(`proof.${state}`)}
    />
  );
}
