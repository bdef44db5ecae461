const { transformSync } = require('esbuild');

/** Compiles libraries that need none of Babel's React Native plugins, since esbuild is quicker. */
exports.createTransformer = ({ platform }) => ({
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.ts') ? 'ts' : sourcefile.endsWith('.tsx') ? 'tsx' : 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    }),
});
