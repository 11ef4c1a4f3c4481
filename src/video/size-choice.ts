/** The greatest picture height that the user allows on one network type. */
export type SizeCap = number | 'auto';

export interface VariantSize {
  id: string;
  declaredHeight: number;
  declaredBitrateKbps: number;
  minBandwidthKbps?: number | null;
}

export interface SizeConditions {
  cap: SizeCap;
  /** Throughput left for the picture. Null if nothing limits it: a local file, or a download. */
  throughputKbps: number | null;
  manualVariantId?: string | null;
}

/** The share of the measured throughput that a variant's threshold may take. */
const THROUGHPUT_FACTOR = 0.8;

/** Orders by height, then by bitrate. */
export function compareVariantSizes(first: VariantSize, second: VariantSize): number {
  return (
    first.declaredHeight - second.declaredHeight || first.declaredBitrateKbps - second.declaredBitrateKbps
  );
}

/** Any connection that is not mobile data takes the Wi-Fi cap. */
export function getSizeCap(caps: { capWifi: SizeCap; capMobile: SizeCap }, isMobileData: boolean): SizeCap {
  return isMobileData ? caps.capMobile : caps.capWifi;
}

function meetsConditions(variant: VariantSize, { cap, throughputKbps }: SizeConditions): boolean {
  if (cap !== 'auto') return variant.declaredHeight <= cap;
  if (throughputKbps === null) return true;
  return (variant.minBandwidthKbps ?? 0) <= THROUGHPUT_FACTOR * throughputKbps;
}

/**
 * Returns the manual choice, or else the highest variant within the cap or the bandwidth, or else the
 * smallest one. Returns null only if `variants` is empty.
 */
export function chooseVariant<Variant extends VariantSize>(
  variants: readonly Variant[],
  conditions: SizeConditions,
): Variant | null {
  const manualVariant = variants.find((variant) => variant.id === conditions.manualVariantId);
  if (manualVariant) return manualVariant;

  const ascending = [...variants].sort(compareVariantSizes);
  const eligible = ascending.filter((variant) => meetsConditions(variant, conditions));
  return eligible.at(-1) ?? ascending.at(0) ?? null;
}
