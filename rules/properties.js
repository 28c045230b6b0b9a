/** Stored by these English names, and translated for display. */
export const STANDARD_AREAS = ['Kitchen', 'Bathroom 1', 'Bedroom 1', 'Living', 'Exterior'];
export const OTHER_AREA = 'Other';
export const AREA_MAX = 60;

export const ACCESS_FIELDS = ['accessCode', 'keyLocation', 'wifiName', 'wifiPassword'];
