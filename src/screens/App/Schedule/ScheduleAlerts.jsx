import { useNavigation } from '@react-navigation/native';
import AlertRow from '../../../components/molecules/AlertRow';
import { NOTICE_TONES } from '../../../core/theme';
import { joined, noticeHeadline } from '../../../helpers/wording';
import { useNotices } from '../../../hooks/useNotices';
import useI18n from '../../../hooks/view/useI18n';
import InCompany from '../shared/InCompany';
import LiveNoticeCard from '../shared/LiveNoticeCard';

const MOST_ROWS = 3;

function NoticeRow({ notice, onPress }) {
  const i18n = useI18n();
  const { kind, title, when } = notice;
  const subject = joined([title, when && i18n.format.moment(when), i18n.namedCompany]);
  return (
    <AlertRow
      tone={NOTICE_TONES[kind]}
      headline={noticeHeadline(notice, i18n)}
      detail={kind !== 'companyLost' && subject}
      onPress={onPress}
    />
  );
}

/** A lone notice is shown whole. Several get a row each, so that the day's jobs stay in view. */
function Notices() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const notices = useNotices();
  if (notices.length === 1) return <LiveNoticeCard notice={notices[0]} />;
  const shown = notices.length > MOST_ROWS ? notices.slice(0, MOST_ROWS - 1) : notices;
  const more = notices.length - shown.length;
  const open = () => navigation.navigate('Notices');
  return (
    <>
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
    </>
  );
}

/** What stands above the day's jobs: her notices, and the earlier jobs that she has left `unfinished`. */
export default function ScheduleAlerts({ unfinished }) {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const [first, second] = unfinished;
  return (
    <>
      <Notices />
      {first && (
        <AlertRow
          tone={NOTICE_TONES.unfinished}
          headline={t('schedule.unfinished', { count: unfinished.length })}
          detail={!second && joined([first.propertyName, format.moment(first.start)])}
          onPress={() =>
            second
              ? navigation.navigate('Unfinished')
              : navigation.navigate('Job', { jobId: first.id })
          }
        />
      )}
    </>
  );
}
