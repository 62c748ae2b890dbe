// React Compiler would otherwise skip a component that it cannot read, which then renders slowly.
module.exports = {
  presets: [['babel-preset-expo', { 'react-compiler': { panicThreshold: 'all_errors' } }]],
};
