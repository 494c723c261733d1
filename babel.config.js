module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Assigns `__esModule` instead of defining it, which is less bytecode in each module. It then
    // appears among the keys of a module's namespace.
    assumptions: { enumerableModuleMeta: true },
  };
};
