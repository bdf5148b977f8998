// React Native forwards console output to the system log in release builds too,
// and libraries log errors there that can hold a URL or a purchase token.
const LOGGING_METHODS = [
  'assert',
  'debug',
  'error',
  'group',
  'groupCollapsed',
  'groupEnd',
  'info',
  'log',
  'table',
  'trace',
  'warn'
]

for (const method of LOGGING_METHODS) {
  Object.assign(console, { [method]: () => undefined })
}
