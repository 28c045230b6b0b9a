import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color, children, ...props }) {
  return (
    <Touchable aria-label={label} onDark={color === 'onDark'} style={styles.button} {...props}>
      <Icon name={icon} size={20} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: 8 } });
