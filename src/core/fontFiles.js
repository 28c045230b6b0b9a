export { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
export { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
