import { View } from 'react-native';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import ErrorLine from '../../../components/molecules/ErrorLine';
import { joined } from '../../../helpers/wording';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';

const JOBS_NAMED = 2;

/** The day that she last tapped: its jobs, and the button that blocks or frees it, or why there is none. */
export default function PickedDay({ day, jobs, problem, isBlocked, canUndo, onToggle, onOpen }) {
  const { t, format, explain } = useI18n();
  const toggleKey = canUndo ? 'common.undo' : isBlocked ? 'agenda.free' : 'agenda.block';
  return (
    <>
      <View>
        <AppText variant="smallStrong">
          {joined([format.shortDay(day), canUndo && t('agenda.freed')])}
        </AppText>
        {jobs.slice(0, JOBS_NAMED).map((job) => (
          <AppText key={job.id} variant="small" color="text">
            {joined([job.propertyName, format.span(job), t(`status.${job.status}`)])}
          </AppText>
        ))}
      </View>
      {problem && <ErrorLine key={day} text={explain({ code: problem })} />}
      {(jobs.length > 0 || !problem) && (
        <View style={layout.wrap}>
          {jobs.length > 0 && (
            <AppButton label={t('agenda.seeJobs', { count: jobs.length })} onPress={onOpen} />
          )}
          {!problem && <AppButton mode="outlined" label={t(toggleKey)} onPress={onToggle} />}
        </View>
      )}
    </>
  );
}
