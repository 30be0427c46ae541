/** The day at an instant in a time zone. Throws if there is no such zone. */
export function getDayInZone(timeZone, instant) {
  const format = new Intl.DateTimeFormat('en', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const {year, month, day} = Object.fromEntries(
    format.formatToParts(instant).map(part => [part.type, part.value]),
  );
  return `${year}-${month}-${day}`;
}

function isZone(name) {
  try {
    return Boolean(getDayInZone(name, 0));
  } catch {
    return false;
  }
}

/** Remembers where the tester last synced from. An unknown zone changes nothing. */
export async function saveTimeZone(db, account, timeZone) {
  if (timeZone && timeZone !== account.timeZone && isZone(timeZone)) {
    await db
      .updateTable('accounts')
      .set({timeZone})
      .where('id', '=', account.id)
      .execute();
  }
}
