const UNITS_PER_GRAM = { mg: 1000, µg: 1_000_000 };

/** Rounds as a label does, but never to zero. */
export function formatNutrientAmount({ displayUnit }, value) {
  const amount = value * (UNITS_PER_GRAM[displayUnit] ?? 1);
  const roundedAmount = amount >= 100 ? Math.round(amount) : Number(amount.toPrecision(amount >= 1 ? 3 : 2));
  return `${amount > 0 && amount < 0.01 ? '< 0.01' : roundedAmount} ${displayUnit}`;
}
