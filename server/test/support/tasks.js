// Tasks for a reader's thread.
export const block = ({ gate }) => Atomics.wait(gate, 0, 0, 60_000);

export const fail = () => Promise.reject(Object.assign(new Error('No room'), { code: 'ENOSPC' }));

export const die = () => process.exit();
