/** Runs a phone's edit with its clock off by `ms`. */
export async function withClockOff(t, ms, work) {
  const realNow = Date.now;
  const clock = t.mock.method(Date, 'now', () => realNow() + ms);
  await work();
  clock.mock.restore();
}
