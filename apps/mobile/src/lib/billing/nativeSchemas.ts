/** The data that modules/store-billing sends across the bridge. */
import {
  array,
  boolean,
  enums,
  type Infer,
  integer,
  nonempty,
  object,
  optional,
  pattern,
  string,
  type,
} from 'superstruct';

/** An ISO 8601 duration in years and months, or in weeks and days. */
const PERIOD_PATTERN = /^P(?=\d)((\d+Y)?(\d+M)?|(\d+W)?(\d+D)?)$/;

const pricingPhaseSchema = object({
  price: string(),
  isFree: boolean(),
  period: pattern(string(), PERIOD_PATTERN),
  /** 0 for the phase that recurs until the user cancels. */
  cycleCount: integer(),
});

const productSchema = object({
  productId: string(),
  offers: array(
    object({
      token: optional(string()),
      isEligible: boolean(),
      phases: nonempty(array(pricingPhaseSchema)),
    }),
  ),
});

const purchaseSchema = object({
  productId: string(),
  state: enums(['purchased', 'pending', 'revoked', 'unverified']),
  token: optional(string()),
  /** Only StoreKit gives the two dates. */
  expiresAt: optional(integer()),
  billingGraceExpiresAt: optional(integer()),
});

export const productListSchema = array(productSchema);
export const purchaseListSchema = array(purchaseSchema);
export const codedErrorSchema = type({ code: string() });

export type PricingPhase = Infer<typeof pricingPhaseSchema>;
export type NativeProduct = Infer<typeof productSchema>;
export type NativePurchase = Infer<typeof purchaseSchema>;
