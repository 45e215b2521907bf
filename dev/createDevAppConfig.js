/** Returns the release configuration of `app`, with its own identifiers and the browser added. */
module.exports = function createDevAppConfig(app) {
  const releaseJson = JSON.stringify(require(`../${app}/app.json`).expo);
  const config = JSON.parse(releaseJson.replaceAll('"./', `"../../${app}/`));
  return {
    ...config,
    name: 'Mantel Dev',
    platforms: [...config.platforms, 'web'],
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
    experiments: {},
  };
};
