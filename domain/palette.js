/** The colours that the app, the printed report and the server's pages draw on. */
export const PALETTE = {
  ground: '#F6F6F6',
  surface: '#FFFFFF',
  line: '#E0E0E0',
  outline: '#8A8A8A',
  ink: '#021526',
  muted: '#484848',
  accent: '#F2522E',
  action: '#C43A19',
  pass: '#2E7D32',
  fail: '#D80001',
  caution: '#8A5300',
  cautionGround: '#FFF3E0',
};
