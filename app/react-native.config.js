module.exports = {
  dependencies: {
    // Only the development entry uses Notifee, so only debug builds link it.
    "@notifee/react-native": {
      platforms: {
        ios: { configurations: ["Debug"] },
        // Autolinking writes one package list for all build types, so the
        // Gradle files link this one themselves.
        android: null,
      },
    },
  },
}
