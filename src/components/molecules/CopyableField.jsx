import { View } from 'react-native';
import useWords from '../../hooks/view/useWords';
import { layout } from '../../styles';
import Copy from '../atoms/Copy';
import GlyphButton from '../atoms/GlyphButton';

export default function CopyableField({ label, value, onCopy }) {
  const { t } = useWords();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Copy kind="strong">{label}</Copy>
        <Copy selectable>{value}</Copy>
      </View>
      <GlyphButton icon="copy" label={t('access.copy', { label })} onPress={() => onCopy(value)} />
    </View>
  );
}
