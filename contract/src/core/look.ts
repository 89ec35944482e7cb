/** The colours shared by the app, the website, mail and tickets. */
export const palettes = {
  light: {
    background: '#FAF6F0',
    surface: '#FFFFFF',
    ink: '#1C1917',
    muted: '#645C54',
    hairline: '#E5DDD1',
    accent: '#A8231B',
    onAccent: '#FFFFFF',
    confirmed: '#1F6B4A',
  },
  dark: {
    background: '#141211',
    surface: '#1F1C1A',
    ink: '#F4EEE6',
    muted: '#B0A69B',
    hairline: '#36312D',
    accent: '#FF8F7D',
    onAccent: '#2B0A06',
    confirmed: '#7FD1A8',
  },
};

export type Palette = typeof palettes.light;
