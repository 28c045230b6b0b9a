import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import AppButton from '../atoms/AppButton';
import AppText from '../atoms/AppText';
import CompanyProvider from '../atoms/CompanyProvider';
import OutboxEntry from './OutboxEntry';

const termsOf = (job, format) =>
  [
    job.propertyName,
    format.shortDay(job.day),
    format.span(job),
    job.payCents && format.money(job.payCents),
  ]
    .filter(Boolean)
    .join(' · ');

function Body({ notice, actions, onDismiss }) {
  const { t, format } = useI18n();
  const { companyLost, title, when, entries, offer } = notice;
  const lost = title ? t('notice.companyLost', { name: title }) : t('errors.membership_revoked');
  const heading = companyLost ? lost : (title ?? t('notice.untitled'));
  return (
    <View role="group" aria-label={t('notice.label', { title: heading })} style={styles.notice}>
      <View>
        <AppText variant="title">{heading}</AppText>
        {when && <AppText variant="small">{format.moment(when)}</AppText>}
      </View>
      {entries.map((entry) => (
        <OutboxEntry key={entry.slot} entry={entry} showSubject={companyLost} actions={actions} />
      ))}
      {offer && (
        <AppText>
          {t('notice.newTerms', { terms: termsOf(offer, format) })} {t('delivery.answerAgain')}
        </AppText>
      )}
      <AppButton mode="outlined" label={t('common.dismiss')} onPress={() => onDismiss(notice)} />
    </View>
  );
}

/** What did not get through for one job or one lost company, in that company's time zone. */
export default function NoticeCard(props) {
  return (
    <CompanyProvider membership={props.notice.membership}>
      <Body {...props} />
    </CompanyProvider>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: 12,
    gap: 8,
    borderWidth: 1,
    borderRadius: 10,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
});
