import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useWords from '../../hooks/view/useWords';
import { layout } from '../../styles';
import Copy from '../atoms/Copy';
import Glyph from '../atoms/Glyph';
import Picture from '../atoms/Picture';
import Touch from '../atoms/Touch';

/** Her companies, each with the number of its jobs that wait for her answer. */
export default function CompanyList({ companies, activeId, onChoose }) {
  const { t } = useWords();
  return (
    <View role="radiogroup" aria-label={t('company.label')} style={layout.stack}>
      {companies.map(({ companyId, companyName, logoUrl, unanswered }) => (
        <Touch
          key={companyId}
          role="radio"
          aria-checked={companyId === activeId}
          onPress={() => onChoose(companyId)}
          style={[layout.row, styles.company, companyId === activeId && styles.active]}
        >
          <Picture url={logoUrl} icon="company" style={styles.logo} />
          <View style={layout.fill}>
            <Copy kind="strong">{companyName}</Copy>
            {unanswered > 0 && (
              <Copy kind="small" color="danger">
                {t('schedule.unanswered', { count: unanswered })}
              </Copy>
            )}
          </View>
          {companyId === activeId && <Glyph name="check" />}
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  company: {
    padding: 8,
    borderWidth: 1,
    borderRadius: 10,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  logo: { width: 48, height: 48, borderRadius: 8 },
});
