const PERCENT_STEP = 10;

/** Returns a function that takes a fraction and calls `onStep` each time it passes a tenth. */
export function createProgressReporter(
  onStep: (percent: number) => void,
): (fraction: number) => void {
  let reportedPercent = 0;
  return fraction => {
    const percent = Math.floor((fraction * 100) / PERCENT_STEP) * PERCENT_STEP;
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    onStep(percent);
  };
}
