// The due date rules as day numbers, with none of the app's code.

export const DAYS = 3 * 365;

export const DAY_MS = 864e5;

export const toText = day => new Date(day * DAY_MS).toISOString().slice(0, 10);

function addMonths(day, months) {
  const date = new Date(day * DAY_MS);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months];
  const sameDay = Date.UTC(year, month, date.getUTCDate());
  return Math.min(sameDay, Date.UTC(year, month + 1, 0)) / DAY_MS;
}

export const RULES = [
  {fixedDueDates: false, repairDays: 14},
  {fixedDueDates: true, repairDays: 7},
  {fixedDueDates: false, repairDays: 21},
];

/** `owed` is the fixed date that the device has yet to pass for, which a replacement takes over. */
export const applyEntry = (device, due, owed = due) =>
  Object.assign(device, {due, owed, firstDue: owed, hasMoved: false});

function moveFixedDate(device, testedOn) {
  const {owed, firstDue, months} = device;
  device.due = owed;
  if (testedOn >= addMonths(owed, -months / 2)) {
    for (let n = 1; device.due <= Math.max(owed, testedOn); n++) {
      device.due = addMonths(firstDue, n * months);
    }
  }
}

export function applyTest(device, testedOn, fails) {
  const {fixedDueDates, repairDays} = device.place;
  if (!device.retestBy && testedOn !== device.testedOn) {
    Object.assign(device, {hasMoved: false, failedOn: null});
  }
  if (!fixedDueDates) {
    device.due = addMonths(testedOn, device.months);
  } else if (!device.hasMoved) {
    device.roundFor = device.owed;
    moveFixedDate(device, testedOn);
  }
  device.failedOn ??= fails ? testedOn : null;
  Object.assign(device, {
    testedOn,
    hasMoved: true,
    owed: fails && fixedDueDates ? device.roundFor : device.due,
    retestBy: fails ? device.failedOn + repairDays : null,
  });
}
