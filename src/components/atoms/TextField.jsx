import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors } from '../../core/theme';
import useAnnouncement from '../../hooks/view/useAnnouncement';
import useReveal from '../../hooks/view/useReveal';
import { layout } from '../../styles';
import AppText from './AppText';

export default function TextField({
  label,
  error,
  counter,
  revealOn,
  onChange,
  multiline,
  ...props
}) {
  const announcement = useAnnouncement(error);
  const field = useReveal(revealOn);
  return (
    <View ref={field} style={styles.field}>
      <AppText variant="strong" aria-hidden>
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        onChangeText={onChange}
        multiline={multiline}
        style={styles.input}
        contentStyle={multiline && styles.lines}
        {...props}
      />
      {Boolean(error || counter) && (
        <View style={styles.below}>
          <AppText variant="small" color="danger" {...announcement} style={layout.fill}>
            {error}
          </AppText>
          <AppText variant="small">{counter}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: { backgroundColor: colors.surface },
  lines: {
    minHeight: 80,
    maxHeight: 140,
    paddingTop: 10,
    paddingBottom: 10,
    textAlignVertical: 'top',
  },
  below: { flexDirection: 'row', gap: 8 },
});
