export type RandomSource = {
  /** Fills `values` with cryptographically secure, uniform integers. */
  fillRandomValues: (values: Uint32Array<ArrayBuffer>) => void
}
