const tokens = require('./src/theme/tokens.json');

module.exports = {
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  content: ['./src/**/*.{ts,tsx}'],
  theme: {
    // ThemeScope sets these variables, so one class serves both themes.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(tokens.light).map((name) => [name, `var(--${name})`])),
    },
  },
};
