/** The trade’s terms. */
export const terms = {
  deviceTypes: {
    RPZ: 'RPZ (reduced pressure zone)',
    DC: 'Double check',
    PVB: 'PVB (pressure vacuum breaker)',
    SVB: 'SVB (spill-resistant vacuum breaker)',
    DCDA: 'DCDA (double check detector)',
    RPDA: 'RPDA (reduced pressure detector)',
  },
  shortDeviceTypes: {
    RPZ: 'RPZ',
    DC: 'Double check',
    PVB: 'PVB',
    SVB: 'SVB',
    DCDA: 'DCDA',
    RPDA: 'RPDA',
  },
  assemblies: {main: 'Main assembly', bypass: 'Bypass'},
  fields: {
    cv1: 'Check valve 1',
    relief: 'Relief valve',
    cv2: 'Check valve 2',
    airInlet: 'Air inlet',
    cv: 'Check valve',
    bypassCv1: 'Bypass check valve 1',
    bypassRelief: 'Bypass relief valve',
    bypassCv2: 'Bypass check valve 2',
  },
  shutOffs: {shutOff1: 'Shut-off valve 1', shutOff2: 'Shut-off valve 2'},
  hazards: {high: 'High', medium: 'Medium', low: 'Low'},
  options: {
    cv2MarkOnly: 'Check valve 2 is marked only, with no reading',
    buffer: 'Check valve 1 above relief by at least',
  },
  results: {pass: 'Pass', fail: 'Fail', incomplete: 'Incomplete'},
  // By the value of a reading's `closedTight`.
  seals: {true: 'Closed tight', false: 'Leaked'},
  marks: {
    leaked: 'Leaked',
    held: 'Held',
    didNotOpen: 'Did not open',
  },
  warnings: {
    cv1NotAboveRelief: 'Check valve 1 is not above the relief reading',
    bypassCv1NotAboveRelief:
      'Bypass check valve 1 is not above its relief reading',
    unusuallyHigh: 'Unusually high reading',
    gaugeOutOfCalibration: 'Gauge out of calibration',
    shutOff1Leaked: 'Shut-off valve 1 leaked',
    shutOff2Leaked: 'Shut-off valve 2 leaked',
    licenceExpired: 'Tester’s licence expired before the test date',
  },
};
