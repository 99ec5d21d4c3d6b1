const path = require('node:path');
const palette = require('./src/theme/palette.json');

function toRem(pixels) {
  return `${pixels / 16}rem`;
}

// Spacing is in pixels and type in rem, so that a large-text setting enlarges only the text.
const spacingSteps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48, 56,
  64, 80,
];

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Inter weight is its own font family on phones.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palette.light).map((token) => [token, `var(--${token})`])),
    },
    spacing: Object.fromEntries(spacingSteps.map((step) => [step, `${step * 4}px`])),
    fontFamily: {
      regular: ['Inter_400Regular', 'sans-serif'],
      semibold: ['Inter_600SemiBold', 'sans-serif'],
      bold: ['Inter_700Bold', 'sans-serif'],
      extrabold: ['Inter_800ExtraBold', 'sans-serif'],
    },
    fontSize: {
      caption: [toRem(12), toRem(16)],
      small: [toRem(14), toRem(20)],
      body: [toRem(16), toRem(22)],
      heading: [toRem(21), toRem(27)],
      title: [toRem(26), toRem(32)],
      display: [toRem(40), toRem(48)],
    },
    extend: { borderRadius: { control: '16px', card: '24px', header: '32px' } },
  },
};
