import { type ComponentProps, useEffect, useState } from 'react';

import { Button } from './Button';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * A button that starts disabled, for a position where the previous screen had a button. The second
 * tap of a double tap would otherwise dismiss the new screen unread.
 */
export function DelayedButton(props: Omit<ComponentProps<typeof Button>, 'isDisabled'>) {
  const [isDisabled, setIsDisabled] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <Button {...props} isDisabled={isDisabled} />;
}
