module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Metro implements import() itself. Under Jest it must become require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
