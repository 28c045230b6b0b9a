import { View } from 'react-native';
import { layout } from '../../styles';
import Copy from '../atoms/Copy';
import Glyph from '../atoms/Glyph';

/** A short state with its icon, so that colour is never the only signal. */
export default function Remark({ icon = 'problem', color = 'danger', text, detail, style }) {
  return (
    <View aria-live="polite" style={[layout.row, style]}>
      <Glyph name={icon} size={16} color={color} />
      <View style={layout.fill}>
        <Copy kind="smallStrong" color={color}>
          {text}
        </Copy>
        {Boolean(detail) && <Copy kind="small">{detail}</Copy>}
      </View>
    </View>
  );
}
