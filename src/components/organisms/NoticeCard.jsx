import { StyleSheet, View } from 'react-native';
import { colors, NOTICE_TONES } from '../../core/theme';
import { joined, noticeHeadline, noticeTime } from '../../helpers/wording';
import useAnnouncement from '../../hooks/view/useAnnouncement';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppButton from '../atoms/AppButton';
import AppText from '../atoms/AppText';
import IconButton from '../atoms/IconButton';
import AnswerButtons from '../molecules/AnswerButtons';
import AnswerStatus from '../molecules/AnswerStatus';
import StatusLine from '../molecules/StatusLine';
import TermChanges from '../molecules/TermChanges';
import OutboxEntry from './OutboxEntry';

/** The headline has already given these causes. */
const isInHeadline = ({ cause }, kind) =>
  [`job_${kind}`, 'membership_revoked'].includes(cause?.code);

/** What the office did to one job, and what of hers did not get through; or a company that she lost. */
export default function NoticeCard({ notice, actions: { jobActions, outboxActions } }) {
  const i18n = useI18n();
  const { t, format, companyName } = i18n;
  const { kind, terms, before, offer, heldAnswer, entries, photoCount } = notice;
  const isCompany = kind === 'companyLost';
  const headline = noticeHeadline(notice, i18n);
  const title = isCompany ? headline : (notice.title ?? t('notice.untitled'));
  const { icon, color, tint } = NOTICE_TONES[kind];
  const dismissal = {
    label: t(notice.change ? 'notice.gotIt' : 'common.dismiss'),
    onPress: () => outboxActions.dismiss(notice),
  };
  const offerTerms = offer && [
    t(`jobType.${offer.type}`),
    offer.payCents && format.money(offer.payCents),
  ];
  const time = noticeTime(notice, i18n);
  useAnnouncement(isCompany ? headline : `${headline} ${joined([title, time])}`, { once: true });

  return (
    <View
      role="group"
      aria-label={t('notice.label', { title })}
      style={[styles.notice, { borderColor: colors[color], backgroundColor: colors[tint] }]}
    >
      <View style={styles.top}>
        <View style={[layout.fill, styles.heading]}>
          {!isCompany && <StatusLine role="alert" icon={icon} color={color} text={headline} />}
          <AppText variant="title">{title}</AppText>
          {Boolean(time) && <AppText>{time}</AppText>}
          {!isCompany && (
            <AppText variant="small">{joined([...(offerTerms || []), companyName])}</AppText>
          )}
        </View>
        {/* Beside Accept, a "Got it" button would read as a yes. */}
        {offer && <IconButton icon="remove" color="muted" {...dismissal} style={styles.close} />}
      </View>
      {before && terms && <TermChanges before={before} after={terms} />}
      {entries.map((entry) => (
        <OutboxEntry
          key={entry.slot}
          entry={entry}
          showsSubject={isCompany}
          showsCause={!isInHeadline(entry, kind)}
          outboxActions={outboxActions}
        />
      ))}
      {photoCount > 0 && <StatusLine text={t('notice.photos', { count: photoCount })} />}
      {heldAnswer && <AnswerStatus named delivery={heldAnswer} outboxActions={outboxActions} />}
      {offer && <AnswerButtons job={offer} jobActions={jobActions} />}
      {!offer && !heldAnswer && <AppButton mode="outlined" {...dismissal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, gap: 8, borderWidth: 1, borderRadius: 10 },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  heading: { gap: 2 },
  close: { marginTop: -12, marginRight: -12, alignItems: 'center', borderRadius: 10 },
});
