// The browser build shows office news as a toast only.
export const askForNotices = async () => {};
export const showNotice = async () => false;
export const clearNotices = async () => {};
