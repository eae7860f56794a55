module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.jest.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  resolver: 'react-native-worklets/jest/resolver',
  // Only packages that ship untranspiled or ES-module code are transformed.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|standard-navigation|react-error-boundary|p-limit|yocto-queue|uuid|flatbush|flatqueue|cheap-ruler|robust-predicates|point-in-polygon-hao))',
  ],
  testTimeout: 180_000,
};
