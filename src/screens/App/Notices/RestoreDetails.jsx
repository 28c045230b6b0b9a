import { View } from 'react-native';
import AppText from '../../../components/atoms/AppText';
import NoticeLine from '../../../components/molecules/NoticeLine';
import { joined, subjectName } from '../../../helpers/wording';
import useI18n from '../../../hooks/view/useI18n';
import InCompany from '../shared/InCompany';

function RestoredJob({ terms, lines }) {
  const i18n = useI18n();
  return (
    <View>
      <AppText variant="strong">{subjectName({ title: terms.propertyName, terms }, i18n)}</AppText>
      {lines.map((line) => (
        <NoticeLine key={line.term ?? line.type} line={line} />
      ))}
    </View>
  );
}

function MissingRecords({ collection, count }) {
  const { t, namedCompany } = useI18n();
  return <AppText>{joined([t(`notice.lost.${collection}`, { count }), namedCompany])}</AppText>;
}

/** What this phone knew and the restored server does not. */
export default function RestoreDetails({ jobs, missing }) {
  const { t } = useI18n();
  return (
    <>
      {jobs.map((job) => (
        <InCompany key={job.jobId} of={job}>
          <RestoredJob {...job} />
        </InCompany>
      ))}
      {missing.length > 0 && <AppText variant="strong">{t('notice.lost.title')}</AppText>}
      {missing.map((records) => (
        <InCompany key={records.companyId + records.collection} of={records}>
          <MissingRecords {...records} />
        </InCompany>
      ))}
    </>
  );
}
