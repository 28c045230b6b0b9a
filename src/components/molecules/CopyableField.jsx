import { View } from 'react-native';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AppText from '../atoms/AppText';
import IconButton from '../atoms/IconButton';

export default function CopyableField({ label, value, onCopy }) {
  const { t } = useI18n();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
        <AppText selectable>{value}</AppText>
      </View>
      <IconButton icon="copy" label={t('access.copy', { label })} onPress={() => onCopy(value)} />
    </View>
  );
}
