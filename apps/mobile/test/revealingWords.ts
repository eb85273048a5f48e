/** Words that tell an onlooker what the app is for. Discreet mode must expose none of them. */
export const REVEALING_WORDS =
  /squeez|releas|pelvi|pain|hurt|\bholds?\b|breath|strengthen|surgery|catheter|bleed|burning|leak|urge|bladder|muscle/i;
