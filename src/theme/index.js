import mapValues from 'lodash/mapValues';
import {Platform} from 'react-native';
import {scaled} from './textScale';

const INK = '#021526';

/** `action` fills a screen's one main button. Red is for a failure; a link or a choice is ink. */
export const colors = {
  ground: '#F6F6F6',
  surface: '#FFFFFF',
  line: '#E0E0E0',
  outline: '#8A8A8A',
  ink: INK,
  muted: '#484848',
  placeholder: '#6D6D6D',
  accent: '#F2522E',
  tint: '#FFE8E3',
  action: '#C43A19',
  link: INK,
};

/** Each state's text colour and ground, 4.5:1 or better, and its icon. */
export const tones = {
  pass: {color: '#2E7D32', ground: '#EDF7ED', icon: 'check-circle'},
  fail: {color: '#D80001', ground: '#FFF0F0', icon: 'close-circle'},
  caution: {color: '#8A5300', ground: '#FFF3E0', icon: 'alert'},
  neutral: {
    color: colors.muted,
    ground: '#EDEDED',
    icon: 'information-outline',
  },
  chosen: {color: INK, ground: '#E6EAEE', icon: 'check-circle'},
};

/** Text colours by `tone`: a state such as 'fail', or a colour's name such as 'muted'. */
export const INKS = {...colors, ...mapValues(tones, 'color')};

export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24};

export const radius = {card: 8, control: 10, sheet: 16, round: 999};

/** The least height and width of anything that is tapped. */
export const TARGET = 48;

const font = (weight, size, lineHeight) => ({
  // Poppins has no Cyrillic or CJK. A phone falls back by itself; a browser would pick a serif.
  fontFamily: `Poppins-${weight}${Platform.OS === 'web' ? ', sans-serif' : ''}`,
  fontSize: scaled(size),
  lineHeight: scaled(lineHeight),
  color: colors.ink,
  includeFontPadding: false,
});

export const type = {
  figure: font('Bold', 32, 40),
  reading: font('SemiBold', 28, 38),
  alarm: font('Bold', 22, 25),
  title: font('SemiBold', 20, 28),
  strong: font('SemiBold', 16, 24),
  body: font('Regular', 16, 24),
  small: font('Medium', 14, 20),
};

/** Looks and layouts that several widgets share. */
export const shapes = {
  row: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
  },
  column: {width: '100%', maxWidth: 640, alignSelf: 'center'},
  // As a flex box, a browser lays out all that scrolls twice at every change.
  scrolling: Platform.select({web: {display: 'block'}, default: {}}),
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.l,
    boxShadow: '0 1px 2px rgba(2, 21, 38, 0.06)',
  },
  input: {
    minHeight: 52,
    paddingHorizontal: space.m,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  // A shadow thickens the border without moving what is inside it.
  invalid: {
    borderColor: tones.fail.color,
    boxShadow: `0 0 0 1px ${tones.fail.color}`,
  },
};
