// OLD: import these from ../proof/.
export * from '../proof/named.js';
export * from '../proof/queries.js';
