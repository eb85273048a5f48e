/** Passes when `actual` deeply equals `expected`. */
export interface Check {
  description: string;
  actual: unknown;
  expected: unknown;
}
