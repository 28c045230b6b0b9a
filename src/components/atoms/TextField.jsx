import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors } from '../../core/theme';
import { layout } from '../../styles';
import Copy from './Copy';

export default function TextField({ label, error, counter, onChange, multiline, ...props }) {
  return (
    <View style={styles.field}>
      <Copy kind="strong" aria-hidden>
        {label}
      </Copy>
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
          <Copy kind="small" color="danger" role={error ? 'alert' : undefined} style={layout.fill}>
            {error}
          </Copy>
          <Copy kind="small">{counter}</Copy>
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
