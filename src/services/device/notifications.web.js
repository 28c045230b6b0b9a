// The browser build shows office news as a toast only.
export const askForNotifications = async () => {};
export const showNotification = async () => false;
export const watchNotificationTaps = () => () => {};
export const clearNotifications = async () => {};
