module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that the app imports.
  plugins: ['react-native-paper/babel'],
  overrides: [
    {
      // Jest evaluates every imported module again for each test file. These libraries have
      // hundreds, of which a screen uses few, so in Jest each one loads at its first use.
      include: /node_modules[\\/](react-native-|@react-navigation|@shopify)/,
      env: { test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] } },
    },
  ],
};
