module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which React Native's preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
