import { create } from 'zustand';

/** How far from a tap, in points, a gloved finger's second tap can land. */
export const TAP_RADIUS = 32;

/** Where she last tapped (`spot`), for as long as another tap there would be part of a double tap. */
export const useLastTap = create(() => ({ spot: undefined }));

/** A keyboard or a screen reader presses at no point, and is never held back. */
const spotOf = (event) => {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x || y ? { x, y } : undefined;
};

export const rememberTap = (event) => useLastTap.setState({ spot: spotOf(event) });

export const forgetTap = () => useLastTap.setState({ spot: undefined });

export function isSecondTap(event) {
  const [first, second] = [useLastTap.getState().spot, spotOf(event)];
  if (!first || !second) return false;
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < TAP_RADIUS;
}
