/** One row of the benchmark, with a target of at least `min` or at most `max`. */
export interface Measurement {
  readonly name: string;
  readonly value: number;
  readonly unit: string;
  readonly trialCount: number;
  readonly min?: number;
  readonly max?: number;
}

/** Prints `measurements` as a table, and sets a failing exit code if one misses its target. */
export function reportMeasurements(measurements: readonly Measurement[]): void {
  const rows = measurements.map((measurement) => {
    const { name, value, unit, trialCount, min, max } = measurement;
    const target = min === undefined ? `<= ${max}${unit}` : `>= ${min}${unit}`;
    return [
      name,
      {
        result: `${value.toFixed(2)}${unit}`,
        target,
        met: meetsTarget(measurement),
        trials: trialCount,
      },
    ];
  });
  console.table(Object.fromEntries(rows));
  if (!measurements.every(meetsTarget)) {
    process.exitCode = 1;
  }
}

function meetsTarget({ value, min = -Infinity, max = Infinity }: Measurement): boolean {
  return value >= min && value <= max;
}
