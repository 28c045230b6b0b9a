import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import Icon from '../atoms/Icon';
import Picture from '../atoms/Picture';
import Touchable from '../atoms/Touchable';

/** Her companies, each with the number of its jobs that wait for her answer. */
export default function CompanyList({ companies, activeId, onChoose }) {
  const { t } = useI18n();
  return (
    <View role="radiogroup" aria-label={t('company.label')} style={layout.stack}>
      {companies.map(({ companyId, companyName, logoUrl, unanswered }) => (
        <Touchable
          key={companyId}
          role="radio"
          aria-checked={companyId === activeId}
          onPress={() => onChoose(companyId)}
          style={[layout.row, styles.company, companyId === activeId && styles.active]}
        >
          <Picture url={logoUrl} icon="company" style={styles.logo} />
          <View style={layout.fill}>
            <AppText variant="strong">{companyName}</AppText>
            {unanswered > 0 && (
              <AppText variant="small" color="danger">
                {t('schedule.unanswered', { count: unanswered })}
              </AppText>
            )}
          </View>
          {companyId === activeId && <Icon name="check" />}
        </Touchable>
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
