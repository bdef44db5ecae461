module.exports = {
  presets: ['babel-preset-expo'],
  // Imports Paper's components one by one, since Metro does not drop unused code.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
