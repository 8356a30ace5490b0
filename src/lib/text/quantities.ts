/** Returns "1 task" or "2,000 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${count === 1 ? singular : plural}`;
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns "1 day", "2.5 days" or "−2 days". */
export function formatDays(days: number): string {
  const roundedDays = roundToHundredths(days);
  return `${roundedDays < 0 ? '−' : ''}${Math.abs(roundedDays)} ${Math.abs(roundedDays) === 1 ? 'day' : 'days'}`;
}

/** Returns "5d" or "−0.5d". */
export function formatShortDays(days: number): string {
  return `${roundToHundredths(days)}d`.replace('-', '−');
}

/** Returns "A", "A and B", "A, B and C", or past `maxCount` names "A, B, C and 4 more". */
export function formatNameList(names: readonly string[], maxCount = 3): string {
  const parts = names.length > maxCount ? [...names.slice(0, maxCount), `${names.length - maxCount} more`] : names;
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`;
}
