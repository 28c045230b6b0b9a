import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../core/theme';
import { layout } from '../../styles';

/** Anything that can be tapped: big enough for a glove, and visibly pressed. */
export default function Touch({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && layout.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
