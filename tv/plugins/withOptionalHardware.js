const { withAndroidManifest } = require('expo/config-plugins');

// The location and Wi-Fi permissions imply these features, and a store hides the app from a TV
// that lacks a required one.
const OPTIONAL_FEATURES = [
  'android.hardware.location',
  'android.hardware.location.gps',
  'android.hardware.location.network',
  'android.hardware.wifi',
];

module.exports = function withOptionalHardware(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const { manifest } = config.modResults;
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter(
        ({ $ }) => !OPTIONAL_FEATURES.includes($['android:name']),
      ),
      ...OPTIONAL_FEATURES.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' },
      })),
    ];
    return config;
  });
};
