// Jest evaluates every imported module again for each test file. This skips the unused ones.
const LAZY_LIBRARY_IMPORTS = {
  include: /node_modules/,
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that the app imports.
  plugins: ['react-native-paper/babel'],
  overrides: api.env('test') ? [LAZY_LIBRARY_IMPORTS] : [],
});
