import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { apiUrl, hasMapKey, bugsnag } = Constants.expoConfig.extra;

export const API_URL = Platform.OS === 'web' ? window.location.origin : apiUrl?.replace(/\/+$/, '');
export const HAS_MAP_KEY = hasMapKey;
export const CRASH_REPORTS = bugsnag ?? {};

// A browser keeps its cryptography from a page on plain http, unless that is on this computer.
export const IS_INSECURE_PAGE = Platform.OS === 'web' && !window.isSecureContext;
