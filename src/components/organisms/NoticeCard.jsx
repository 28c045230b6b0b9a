import { StyleSheet, View } from 'react-native';
import { colors, NOTICE_TONES } from '../../core/theme';
import { joined, noticeWords, timeOf, titleOf, typeAndPay } from '../../helpers/wording';
import useAnnouncement from '../../hooks/view/useAnnouncement';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import AppText from '../atoms/AppText';
import IconButton from '../atoms/IconButton';
import AnswerButtons from '../molecules/AnswerButtons';
import NoticeLine from '../molecules/NoticeLine';
import StatusLine from '../molecules/StatusLine';
import OutboxEntry from './OutboxEntry';

/** A lost company or a restore is about no one job, so it has a title of its own and no time. */
function headingOf(notice, { headline, subject }, i18n) {
  if (notice.kind === 'companyLost') return { title: headline };
  if (notice.restore) return { headline, title: subject };
  return {
    headline,
    title: titleOf(notice, i18n) ?? i18n.t('notice.untitled'),
    time: timeOf(notice, i18n),
    detail: joined([notice.offer && typeAndPay(notice.offer, i18n), i18n.companyName]),
  };
}

/** What the office did, and what of hers it did not take. */
export default function NoticeCard({ notice, actions: { jobActions, outboxActions }, children }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { kind, lines, offer, entries, photoCount } = notice;
  const words = noticeWords(notice, i18n);
  const { headline, title, time, detail } = headingOf(notice, words, i18n);
  const { icon, color, tint } = NOTICE_TONES[kind];
  const message = lines.find((line) => line.message)?.message;
  const dismissal = {
    label: t(notice.change || notice.restore ? 'notice.gotIt' : 'common.dismiss'),
    onPress: () => outboxActions.dismiss(notice),
  };
  useAnnouncement(`${words.headline} ${words.subject}`.trim(), { once: true });

  return (
    <View
      role="group"
      aria-label={t('notice.label', { title })}
      style={[styles.notice, { borderColor: colors[color], backgroundColor: colors[tint] }]}
    >
      <View style={styles.top}>
        <View style={[layout.fill, styles.heading]}>
          {headline && <StatusLine role="alert" icon={icon} color={color} text={headline} />}
          <AppText variant="title">{title}</AppText>
          {Boolean(time) && <AppText>{time}</AppText>}
          {Boolean(detail) && <AppText variant="small">{detail}</AppText>}
        </View>
        {/* Beside Accept, a "Got it" button would read as a yes. */}
        {offer && <IconButton icon="remove" color="muted" {...dismissal} style={styles.close} />}
      </View>
      {/* The buttons stand for the line that asks her to answer, and the entries for her refused answer. */}
      {lines
        .slice(1)
        .filter(({ type }) => type !== 'refused' && !(offer && type === 'answerAgain'))
        .map((line) => (
          <NoticeLine key={line.term ?? line.type} line={line} />
        ))}
      {message && <AppText variant="strong">{t('notice.message', { message })}</AppText>}
      {children}
      {entries.map((entry) => (
        <OutboxEntry
          key={entry.slot}
          entry={entry}
          showsSubject={kind === 'companyLost'}
          showsCause={entry.cause?.code !== 'membership_revoked'}
          outboxActions={outboxActions}
        />
      ))}
      {photoCount > 0 && <StatusLine text={t('notice.photos', { count: photoCount })} />}
      {offer ? (
        <AnswerButtons job={offer} jobActions={jobActions} />
      ) : (
        <AppButton mode="outlined" {...dismissal} style={layout.foot} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, padding: 12, gap: 8, borderWidth: 1, borderRadius: 10 },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  heading: { gap: 2 },
  close: { marginTop: -12, marginRight: -12, alignItems: 'center', borderRadius: 10 },
});
