/** The colours of the report, in HTML and in the PDF. */
export const PRINT_COLORS = {
  ink: '#021526',
  muted: '#484848',
  rule: '#B9BEC4',
  shade: '#EEF0F2',
  accent: '#F2522E',
  pass: '#2E7D32',
  fail: '#D80001',
  caution: '#8A5300',
  cautionGround: '#FFF3E0',
};
