import {PALETTE} from 'domain/palette';
import mapValues from 'lodash/mapValues';
import {Platform} from 'react-native';
import {scaled} from './textScale';

/** `action` fills a screen's one main button. Red is for a failure; a chosen option is ink. */
export const colors = {
  ground: PALETTE.ground,
  surface: PALETTE.surface,
  line: PALETTE.line,
  divider: '#C9CDD1',
  outline: PALETTE.outline,
  ink: PALETTE.ink,
  muted: PALETTE.muted,
  placeholder: '#6D6D6D',
  accent: PALETTE.accent,
  tint: '#FFE8E3',
  action: PALETTE.action,
  // See-through, so that a quiet button suits a card, the ground and a banner.
  quiet: 'rgba(2, 21, 38, 0.08)',
};

/** Each state's text colour and ground, 4.5:1 or better, and its icon. */
export const tones = {
  pass: {color: PALETTE.pass, ground: '#EDF7ED', icon: 'check-circle'},
  fail: {color: PALETTE.fail, ground: '#FFF0F0', icon: 'close-circle'},
  caution: {
    color: PALETTE.caution,
    ground: PALETTE.cautionGround,
    icon: 'alert',
  },
  neutral: {
    color: colors.muted,
    ground: '#EDEDED',
    icon: 'information-outline',
  },
  chosen: {color: PALETTE.ink, ground: '#E6EAEE', icon: 'check-circle'},
};

/** Text colours by `tone`: a state such as 'fail', or a colour's name such as 'muted'. */
export const INKS = {...colors, ...mapValues(tones, 'color')};

export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24};

export const radius = {card: 8, control: 10, sheet: 16, round: 999};

/** The least height and width of anything that is tapped. */
export const TARGET = 48;

/** A title bar does not scroll, so its title grows less than other text. */
export const MAX_TITLE_SCALE = 1.5;

const font = (weight, size, lineHeight, maxScale) => ({
  // Poppins has no Cyrillic or CJK. A phone falls back by itself; a browser would pick a serif.
  fontFamily: `Poppins-${weight}${Platform.OS === 'web' ? ', sans-serif' : ''}`,
  fontSize: scaled(size, maxScale),
  lineHeight: scaled(lineHeight, maxScale),
  color: colors.ink,
  includeFontPadding: false,
});

export const type = {
  figure: font('Bold', 32, 40),
  reading: font('SemiBold', 28, 38),
  alarm: font('Bold', 22, 25),
  title: font('SemiBold', 20, 28),
  screenTitle: font('SemiBold', 20, 28, MAX_TITLE_SCALE),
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
  wideColumn: {width: '100%', maxWidth: 1440, marginHorizontal: 'auto'},
  // As a flex box, a browser lays out all that scrolls twice at every change.
  scrolling: Platform.select({web: {display: 'block'}, default: {}}),
  // For a view of a fixed size: a browser then lays out a change inside it, and nothing around it.
  contained: Platform.select({web: {contain: 'size layout'}, default: {}}),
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
