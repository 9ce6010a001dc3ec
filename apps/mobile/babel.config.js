module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which loads the charts.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
