import { View } from 'react-native';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import ErrorLine from '../../../components/molecules/ErrorLine';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';

/** The day that she last tapped: what stopped her, if anything, and the way to its jobs. */
export default function PickedDay({ day, problem, jobCount, onOpen }) {
  const { t, format, explain } = useI18n();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <AppText variant="smallStrong">{format.shortDay(day)}</AppText>
        {problem && <ErrorLine key={day} text={explain({ code: problem })} />}
      </View>
      {jobCount > 0 && (
        <AppButton
          mode="outlined"
          label={t('agenda.seeJobs', { count: jobCount })}
          onPress={onOpen}
        />
      )}
    </View>
  );
}
