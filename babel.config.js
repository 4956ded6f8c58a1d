// Each Jest file loads its modules anew, and renders only a few of the screens.
const LAZY_SCREEN_IMPORTS = {
  include: ['./src/navigations', './src/screens'],
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [LAZY_SCREEN_IMPORTS] : [],
});
