// CommonJS, since Jest has no `import.meta` to resolve a package with.
const { pathToFileURL } = require('node:url');

exports.nodeArguments = (name) => [
  '--import',
  pathToFileURL(require.resolve('tsx')).href,
  require.resolve(`@fitness/backend/${name}`),
];
