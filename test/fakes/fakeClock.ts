export function createFakeClock(startInstant, timeZone) {
  let now = new Date(startInstant);
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    setNow: (instant) => {
      now = new Date(instant);
    },
  };
}
