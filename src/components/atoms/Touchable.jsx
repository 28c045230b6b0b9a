import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, TOUCH_TARGET } from '../../core/theme';
import { isSecondTap, rememberTap } from '../../hooks/view/useLastTap';

/**
 * Anything that can be tapped: big enough for a glove, visibly pressed, and acting once on a double
 * tap. A `repeatable` one, such as an arrow, is meant to be tapped in quick succession.
 */
export default function Touchable({ onPress, repeatable, onDark, style, children, ...props }) {
  const pressedColor = onDark ? colors.rippleOnDark : colors.ripple;
  function press(event) {
    // A busy phone can deliver the second tap before it has drawn DoubleTapShield.
    if (isSecondTap(event)) return;
    if (!repeatable) rememberTap(event);
    onPress();
  }
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={pressedColor}
      // On a phone, Paper would otherwise work this out at every draw.
      underlayColor={pressedColor}
      onPress={press}
      style={[styles.target, style, props.disabled && styles.disabled]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.6 },
});
