import path from 'node:path';
import type { Config } from 'tailwindcss';
import { colorVariable, palettes } from './constants/palette';

const colors = Object.keys(palettes.light).map(colorVariable);

export default {
  content: ['app', 'components'].map((folder) => path.join(__dirname, folder, '**/*.tsx')),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colors.map((variable) => [variable.slice(2), `var(${variable})`])),
    },
    extend: {
      borderRadius: { chip: '6px', tile: '9px', control: '12px', card: '14px', sheet: '20px' },
    },
  },
} satisfies Config;
