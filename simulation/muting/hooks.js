// Node's module hooks, which load the given sources in place of their files.
let sources;

export const initialize = (data) => void (sources = data);

export const load = (url, context, next) =>
  url in sources
    ? { format: 'module', source: sources[url], shortCircuit: true }
    : next(url, context);
