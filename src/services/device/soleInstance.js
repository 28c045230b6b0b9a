/** A phone runs one copy of the app, and its background task shares that copy's JavaScript. */
export const becomeSoleInstance = async () => {};
