module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that the app imports.
  plugins: ['react-native-paper/babel'],
};
