import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { apiUrl, hasMapKey, bugsnag } = Constants.expoConfig.extra;

export const API_URL = Platform.OS === 'web' ? window.location.origin : apiUrl?.replace(/\/+$/, '');
export const HAS_MAP_KEY = hasMapKey;
export const BUGSNAG_API_KEY = bugsnag?.apiKey;
