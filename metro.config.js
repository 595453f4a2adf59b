const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // @hookform/resolvers loads the CommonJS build of react-hook-form. The app's
    // own imports would add the ES module build as a second copy.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        moduleName === 'react-hook-form'
          ? { ...context, isESMImport: false }
          : context,
        moduleName,
        platform,
      ),
  },
});
