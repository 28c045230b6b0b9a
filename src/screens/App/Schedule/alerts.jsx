// The rows above a list's jobs. Each is `{key, alert}`, and points to something that needs her.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import AlertRow from '../../../components/molecules/AlertRow';
import { NOTICE_TONES } from '../../../core/theme';
import { joined, noticeWords } from '../../../helpers/wording';
import { useCompanyOf, useUnansweredElsewhere } from '../../../hooks/useCompanies';
import { useUnfinishedJobs } from '../../../hooks/useJobs';
import { useNotices } from '../../../hooks/useNotices';
import { openLink } from '../../../hooks/useRecordLinks';
import useArrangement from '../../../hooks/view/useArrangement';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import InCompany from '../shared/InCompany';

const MOST_ROWS = 3;

function NoticeRow({ notice, onPress }) {
  const i18n = useI18n();
  const { headline, subject } = noticeWords({ ...notice, terms: undefined }, i18n);
  return (
    <AlertRow
      tone={NOTICE_TONES[notice.kind]}
      headline={headline}
      detail={joined([subject, !notice.restore && i18n.namedCompany])}
      onPress={onPress}
    />
  );
}

function FoldedNotices({ notices }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const shown = notices.length > MOST_ROWS ? notices.slice(0, MOST_ROWS - 1) : notices;
  const more = notices.length - shown.length;
  const open = () => navigation.navigate('Notices');
  return (
    <View style={layout.stack}>
      {shown.map((notice) => (
        <InCompany key={notice.key} of={notice}>
          <NoticeRow notice={notice} onPress={open} />
        </InCompany>
      ))}
      {more > 0 && (
        <AlertRow
          tone={NOTICE_TONES.undelivered}
          headline={t('notice.more', { count: more })}
          onPress={open}
        />
      )}
    </View>
  );
}

/**
 * If there are several notices when the list is arranged, each is folded into a short row, so that
 * the day's jobs stay in view. Any other is shown whole, as `{key, notice}`.
 */
export function useNoticeRows() {
  const notices = useNotices();
  const arrangement = useArrangement();
  const fold = () => ({
    arrangement,
    keys: notices.length > 1 ? notices.map(({ key }) => key) : [],
  });
  const [folding, setFolding] = useState(fold);
  if (folding.arrangement !== arrangement) setFolding(fold());
  const folded = notices.filter(({ key }) => folding.keys.includes(key));
  const whole = notices.filter((notice) => !folded.includes(notice));
  return [
    ...(folded.length > 0 ? [{ key: 'notices', alert: <FoldedNotices notices={folded} /> }] : []),
    ...whole.map((notice) => ({ key: `notice ${notice.key}`, notice })),
  ];
}

function OtherCompany({ companyId, count }) {
  const { t } = useI18n();
  const name = useCompanyOf({ companyId })?.companyName;
  return (
    <AlertRow
      tone={NOTICE_TONES.otherCompany}
      headline={t('schedule.otherCompany', { name, count })}
      onPress={() => openLink({ companyId, screen: 'ToAnswer' })}
    />
  );
}

/** One for each of her other companies that waits for an answer. */
export const useOtherCompanyRows = () =>
  Object.entries(useUnansweredElsewhere()).map(([companyId, count]) => ({
    key: companyId,
    alert: <OtherCompany companyId={companyId} count={count} />,
  }));

function Unfinished({ jobs }) {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const only = jobs.length === 1 && jobs[0];
  return (
    <AlertRow
      tone={NOTICE_TONES.unfinished}
      headline={t('schedule.unfinished', { count: jobs.length })}
      detail={only && joined([only.propertyName, format.moment(only.start)])}
      onPress={() =>
        only ? navigation.navigate('Job', { jobId: only.id }) : navigation.navigate('Unfinished')
      }
    />
  );
}

/** One on today's list, if she has left earlier jobs unfinished. */
export function useUnfinishedRows(day, today) {
  const jobs = useUnfinishedJobs(today);
  const isShown = day === today && jobs.length > 0;
  return isShown ? [{ key: 'unfinished', alert: <Unfinished jobs={jobs} /> }] : [];
}
