const { transform } = require('esbuild');

/** Metro's minifier for both apps. With Terser, a quarter of a build goes on minifying. */
module.exports = async ({ code, map, filename }) => {
  const inputMap = Buffer.from(JSON.stringify(map)).toString('base64');
  const result = await transform(
    `${code}\n//# sourceMappingURL=data:application/json;base64,${inputMap}`,
    { minify: true, legalComments: 'none', sourcemap: true, sourcefile: filename },
  );
  return { code: result.code.trimEnd(), map: JSON.parse(result.map) };
};
