packages:
  - backend
  - bench
  - e2e
  - member-app
  - packages/*
  - staff-console
# One flat node_modules, so that both apps and `ui` share one copy of each native module.
nodeLinker: hoisted
autoInstallPeers: false
onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
patchedDependencies:
  # Removes a call that this React Native no longer has, and Clinical Records, which App Review rejects.
  react-native-health@1.19.0: patches/react-native-health@1.19.0.patch
catalog:
  "@expo/metro-runtime": ~57.0.19
  "@hookform/resolvers": ^5.2.0
  "@react-native-picker/picker": 2.11.4
  # The query packages each pin their core, so they must all be the same release.
  "@tanstack/query-async-storage-persister": 5.108.4
  "@tanstack/react-query": 5.108.4
  "@tanstack/react-query-persist-client": 5.108.4
  "@types/react": ~19.2.0
  axios: ^1.13.0
  babel-preset-expo: ~57.0.0
  expo: ~57.0.34
  expo-constants: ~57.0.25
  expo-crypto: ~57.0.4
  expo-font: ~57.0.4
  expo-linking: ~57.0.14
  expo-router: ~57.0.32
  fast-check: ^4.3.0
  lucide-react-native: ^1.89.0
  react: 19.2.3
  react-dom: 19.2.3
  react-hook-form: ^7.66.0
  react-native: 0.86.3
  react-native-gesture-handler: ~2.32.0
  react-native-paper: ^5.14.5
  react-native-safe-area-context: ~5.7.0
  react-native-screens: ~4.26.0
  react-native-svg: 15.15.4
  react-native-toast-message: ^2.3.3
  react-native-web: ~0.21.0
  vitest: ^4.1.12
  zod: ^4.1.0
  zustand: ^5.0.8
