import { configureFonts, DefaultTheme } from 'react-native-paper';

export const colors = {
  primary: '#003F75',
  primaryTint: '#E1EBF4',
  secondary: '#414757',
  danger: '#CD060E',
  dangerTint: '#FBEDED',
  success: '#276F5A',
  successTint: '#EAF5F1',
  warning: '#9A3D0B',
  warningTint: '#FFF3E8',
  text: '#1B1F27',
  muted: '#555C69',
  border: '#C9CED6',
  background: '#F7F8FA',
  surface: '#FFFFFF',
  onDark: '#FFFFFF',
  ripple: 'rgba(0, 63, 117, 0.2)',
  rippleOnDark: 'rgba(255, 255, 255, 0.3)',
  shade: '#D9DDE3',
  viewfinder: '#000000',
};

const tone = (stripe, tint, chip) => ({ stripe, tint, chip });
const waiting = tone('#FE9365', '#F5ECEB', '#B4480F');
const agreed = tone('#7480CB', '#ECECF5', '#4A56A6');
const moving = tone('#97C661', '#ECF5EC', '#44701A');
const finished = tone('#4EA198', '#EAF5F6', '#1F6F66');
const stopped = tone('#EE5351', '#F5E9E9', '#B3261E');
const idle = tone('#868E96', '#F3F3F3', '#5C636A');

/** The colours of every status that a record can have. */
export const STATUS_TONES = {
  pending: waiting,
  accepted: agreed,
  in_progress: moving,
  completed: finished,
  cancelled: stopped,
  declined: idle,
  open: waiting,
  fulfilled: finished,
  done: finished,
  closed: idle,
  approved: finished,
  rejected: stopped,
  draft: idle,
  issued: agreed,
  partially_paid: moving,
  paid: finished,
};

const bad = { color: 'danger', tint: 'dangerTint' };
const needsAttention = { color: 'warning', tint: 'warningTint' };
const good = { color: 'success', tint: 'successTint' };

/** The icon and the colours' names of each kind of notice, and of the rows that point to other jobs. */
export const NOTICE_TONES = {
  cancelled: { ...bad, icon: 'blocked' },
  reassigned: { ...bad, icon: 'blocked' },
  companyLost: { ...bad, icon: 'company' },
  undelivered: { ...bad, icon: 'problem' },
  restored: { ...bad, icon: 'timeline' },
  changed: { ...needsAttention, icon: 'problem' },
  addressChanged: { ...needsAttention, icon: 'directions' },
  payCorrected: { ...needsAttention, icon: 'extras' },
  releaseRefused: { ...needsAttention, icon: 'problem' },
  reoffered: { ...needsAttention, icon: 'synced' },
  reopened: { ...needsAttention, icon: 'synced' },
  unfinished: { ...needsAttention, icon: 'waiting' },
  otherCompany: { ...needsAttention, icon: 'company' },
  raised: { ...good, icon: 'extras' },
  completed: { ...good, icon: 'sent' },
};

export const fonts = { regular: 'Roboto_400Regular', bold: 'Roboto_700Bold' };

/** The app is used outdoors and in gloves. */
export const TOUCH_TARGET = 48;

export const TAB_BAR_HEIGHT = 60;

export const CARD_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.25)';

export const paperTheme = {
  ...DefaultTheme,
  roundness: 2,
  fonts: configureFonts({
    config: {
      fontFamily: fonts.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
      lineHeight: undefined,
    },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    secondary: colors.secondary,
    error: colors.danger,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.muted,
  },
};

export const navigationTheme = {
  dark: false,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
  fonts: Object.fromEntries(
    ['regular', 'medium', 'bold', 'heavy'].map((weight) => [
      weight,
      { fontFamily: fonts.regular, fontWeight: 'normal' },
    ]),
  ),
};
