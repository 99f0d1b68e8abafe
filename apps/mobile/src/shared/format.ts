/** To the nearest second; below 10 s in tenths, rounded down, so it never overstates the rest. */
export function formatBalance(seconds: number): string {
  if (seconds >= 10) {
    return `${Math.round(seconds)} s`;
  }
  return formatDuration(Math.floor(Math.round(seconds * 1000) / 100) / 10);
}

export function formatDuration(seconds: number): string {
  return `${seconds.toFixed(1)} s`;
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
