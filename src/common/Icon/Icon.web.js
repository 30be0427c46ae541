import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {INKS} from 'theme/index';

/** One element, styled in page.css. The library's takes four more components, and a screen has dozens. */
export default function Icon({name, size = 24, tone = 'ink'}) {
  return (
    <span
      className="icon"
      style={{fontSize: size, color: INKS[tone]}}
      aria-hidden>
      {glyphs[name] ? String.fromCodePoint(glyphs[name]) : name && '?'}
    </span>
  );
}
