/** react-native-maps has no browser side. */
export default function PropertyMap() {
  return null;
}
