// A browser runs nothing once its tab is closed.
export const defineBackgroundWork = () => {};
export const scheduleBackgroundWork = async () => {};
