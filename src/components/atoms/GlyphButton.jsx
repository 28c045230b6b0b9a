import { StyleSheet } from 'react-native';
import Glyph from './Glyph';
import Touch from './Touch';

export default function GlyphButton({ icon, label, color, children, ...props }) {
  return (
    <Touch aria-label={label} style={styles.button} {...props}>
      <Glyph name={icon} size={20} color={color} />
      {children}
    </Touch>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
