const ISO_DURATION = /^(-?)P(?:0Y)?(?:0M)?(?:([\d.]+)D)?(?:T(?:(-?[\d.]+)H)?(?:(-?[\d.]+)M)?(?:(-?[\d.]+)S)?)?$/;

/** Returns the minutes of a duration such as `PT40H0M0S`, in which a day is `minutesPerDay`. */
export function parseIsoDuration(text: string | undefined, minutesPerDay: number): number | undefined {
  const match = text === undefined ? null : ISO_DURATION.exec(text.trim());
  if (match === null) return undefined;
  const [, sign, days = 0, hours = 0, minutes = 0, seconds = 0] = match;
  const total = Number(days) * minutesPerDay + Number(hours) * 60 + Number(minutes) + Number(seconds) / 60;
  return sign === '-' ? -total : total;
}

export function formatIsoDuration(minutes: number): string {
  const seconds = Math.round(minutes * 60);
  return `PT${Math.floor(seconds / 3600)}H${Math.floor(seconds / 60) % 60}M${seconds % 60}S`;
}
