// A phone's system updates the app and keeps its storage. Only the browser build has work to do here.
export const takeUpRelease = async () => {};
export const keepStorage = async () => {};
