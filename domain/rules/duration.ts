const CLOCK = /^(\d{0,5}):([0-5]\d)$/;
const DECIMAL_HOURS = /^(\d{1,5}|\d{0,5}[.,]\d{1,4}) ?(?:h|hrs?|hours?)?$/;
const MINUTES = /^(\d{1,6}) ?(?:m|mins?|minutes?)$/;
const HOURS_AND_MINUTES =
  /^(\d{1,5}) ?(?:h|hrs?|hours?) ?(?:and )?([0-5]?\d) ?(?:m|mins?|minutes?)?$/;

/** Whole minutes from "1:30", "1.5", "90m" or "1h 30m". A bare number is hours. Null if it is none. */
export function parseDuration(input: string) {
  const text = input.trim().toLowerCase().replace(/\s+/g, ' ');

  const [, hours, minutes] = CLOCK.exec(text) ?? HOURS_AND_MINUTES.exec(text) ?? [];
  if (minutes) return Number(hours) * 60 + Number(minutes);

  const [, decimal] = DECIMAL_HOURS.exec(text) ?? [];
  if (decimal) return Math.round(Number(decimal.replace(',', '.')) * 60);

  const [, onlyMinutes] = MINUTES.exec(text) ?? [];
  return onlyMinutes ? Number(onlyMinutes) : null;
}

/** "0:50", "12:05". */
export function formatDuration(minutes: number) {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '-' : ''}${Math.floor(size / 60)}:${String(size % 60).padStart(2, '0')}`;
}
