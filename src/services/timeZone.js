import {setSystemZone} from 'domain/index';

const MINUTE_MS = 60_000;

const CLOCK_FACE = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
};

const readZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Minutes ahead of UTC by Intl, which asks the system each time. */
function readSystemOffset(now) {
  const text = Intl.DateTimeFormat('en-US', CLOCK_FACE).format(now);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // An iPhone's 12-hour setting can overrule the cycle that was asked for.
  const hours = /[AP]M/.test(text)
    ? (hour % 12) + (/PM/.test(text) ? 12 : 0)
    : hour % 24;
  const shown = Date.UTC(year, month - 1, day, hours, minute);
  return shown / MINUTE_MS - Math.floor(now / MINUTE_MS);
}

const START_ZONE = readZone();
let hasTravelled = false;

/** Keeps local days and times right once the phone has left the zone that the app started in. */
export function followTimeZone() {
  // Back in the first zone, Date may still be in the second.
  hasTravelled ||= readZone() !== START_ZONE;
  if (hasTravelled) {
    const at = new Date();
    setSystemZone({minutes: readSystemOffset(at), at});
  }
}
