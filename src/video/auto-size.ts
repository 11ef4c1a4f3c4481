import { chooseVariant, compareVariantSizes, type VariantSize } from './size-choice';

/** A larger size needs this multiple of the throughput that the size rule asks for. */
const UPSWITCH_MARGIN = 1.25;
/** Every switch blacks the picture out, so Auto keeps a size for at least this long. */
export const MIN_SWITCH_INTERVAL_MS = 10_000;

interface AutoSizeConditions<Variant> {
  current: Variant;
  /** Time since `current` was chosen. */
  elapsedMs: number;
  throughputKbps: number;
}

/** Applies the size rule with hysteresis, so that a throughput near a threshold does not toggle the size. */
export function adaptVariant<Variant extends VariantSize>(
  variants: readonly Variant[],
  { current, elapsedMs, throughputKbps }: AutoSizeConditions<Variant>,
): Variant {
  if (elapsedMs < MIN_SWITCH_INTERVAL_MS) return current;
  const chooseAt = (kbps: number): Variant =>
    chooseVariant(variants, { cap: 'auto', throughputKbps: kbps }) ?? current;

  const withoutMargin = chooseAt(throughputKbps);
  if (compareVariantSizes(withoutMargin, current) < 0) return withoutMargin;
  const withMargin = chooseAt(throughputKbps / UPSWITCH_MARGIN);
  return compareVariantSizes(withMargin, current) > 0 ? withMargin : current;
}
