const path = require('node:path')

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, and oRPC uses static class blocks.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be last.
    'react-native-worklets/plugin'
  ],
  overrides: [
    {
      // Only the two phone entry points may read the build's environment.
      test: (filename) =>
        ['index.js', 'dev/index.js'].some(
          (entryPoint) => filename === path.join(__dirname, entryPoint)
        ),
      plugins: ['transform-inline-environment-variables']
    }
  ]
}
