// Each phone entry point imports this module before any module of the app.

// crypto.getRandomValues, for the generator.
import 'react-native-get-random-values'
// oRPC assigns URL.pathname, which has no setter in React Native's URL.
import 'react-native-url-polyfill/auto'
// oRPC subclasses TransformStream when it loads.
import 'web-streams-polyfill/polyfill'
