// Fast Refresh and the loader behind `import()`, without the rest of `expo`, which brings React DOM.
import '@expo/metro-runtime';
import 'expo/src/winter';
import 'expo/src/async-require';
