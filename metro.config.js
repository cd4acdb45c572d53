const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// With inline requires, a module is evaluated on first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// Terser's rewrites make the compiled Vorbis encoder several times slower. Names are still mangled.
config.transformer.minifierConfig.compress = false;

module.exports = config;
