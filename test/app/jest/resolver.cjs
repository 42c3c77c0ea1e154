/**
 * The server tests run Jest with ES modules enabled. An ES module that imports `react-native` then
 * evaluates all of its lazy exports, and some throw without a native binary. These export
 * conditions select files that Jest loads as CommonJS instead.
 */
const CONDITIONS_BY_PREFIX = [
  { prefix: '@react-navigation/', conditions: ['source'] },
  { prefix: 'lucide-react-native', conditions: ['require'] },
];

module.exports = function resolveModule(specifier, options) {
  const { conditions } =
    CONDITIONS_BY_PREFIX.find(({ prefix }) => specifier.startsWith(prefix)) ?? options;
  return options.defaultResolver(specifier, { ...options, conditions });
};
