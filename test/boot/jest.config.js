module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/boot'],
  globalSetup: '<rootDir>/test/boot/buildBundles.ts',
  testTimeout: 120_000
}
