// The browser build has only toasts: a closed page could be woken only through a push vendor.
export const HAS_NOTIFICATIONS = false;
export const labelNotifications = async () => {};
export const askForNotifications = async () => {};
export const mutedChannels = async () => ['office', 'reminders'];
export const matchNotifications = async () => [];
export const watchNotificationTaps = () => () => {};
