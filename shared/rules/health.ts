/** To one decimal, half up. Whole numbers keep it exact: floats make 160 cm and 48 kg 18.7. */
export function bmiOf(heightCm: number, weightKg: number): number {
  const weight = Math.round(weightKg * 1000) * 1_000_000;
  const area = Math.round(heightCm * 100) ** 2;
  return Math.floor((2 * weight + area) / (2 * area)) / 10;
}

/** Wider than any swimmer's, but a swapped or mistyped figure falls outside. */
const POSSIBLE_BMI = { least: 7, most: 100 };

export function isPossibleBuild(heightCm: number, weightKg: number): boolean {
  const bmi = bmiOf(heightCm, weightKg);
  return bmi >= POSSIBLE_BMI.least && bmi <= POSSIBLE_BMI.most;
}
