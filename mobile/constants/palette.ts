/** The same in both themes: the banner, the member card, the scan result and pictures. */
const fixed = {
  onPrimary: '#FFFFFF',
  accent: '#C58A24',
  hero: '#0A4A35',
  heroRaised: '#1B5E3F',
  onHero: '#FFFFFF',
  heroMuted: '#C5DED2',
  heroGold: '#EDC273',
  markGold: '#E2AE4F',
  paper: '#FFFFFF',
  ink: '#0F172A',
  inkMuted: '#334155',
  valid: '#0E642F',
  invalid: '#8F1414',
  bandGold: '#F8DFA8',
  line: '#CBD5E1',
  scrim: '#020617A6',
  night: '#020617',
};

const light = {
  ...fixed,
  bg: '#F8FAFC',
  surface: '#FFFFFF',
  fill: '#EDF1F6',
  track: '#EDF1F6',
  border: '#E2E8F0',
  control: '#7F8DA1',
  text: '#0F172A',
  muted: '#55647A',
  primary: '#1B5E3F',
  primaryText: '#1B5E3F',
  primarySoft: '#E7F3EC',
  accentText: '#875B0B',
  accentSoft: '#FBF1DC',
  danger: '#B42318',
  dangerSoft: '#FDECEA',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...fixed,
  bg: '#0F172A',
  surface: '#1E293B',
  fill: '#2A374B',
  track: '#1E293B',
  border: '#334155',
  control: '#75859C',
  text: '#F1F5F9',
  muted: '#A3B1C5',
  primary: '#2B8156',
  primaryText: '#7DD3A7',
  primarySoft: '#183C37',
  accentText: '#EDC273',
  accentSoft: '#3B3324',
  danger: '#FCA5A5',
  dangerSoft: '#45262F',
};

export const palettes = { light, dark };

/** `primarySoft` is the variable `--primary-soft`, and the class `bg-primary-soft`. */
export const colorVariable = (tone: string) => `--${tone.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
