import { ActivityIndicator } from 'react-native';

import { useSurfaceColors } from './surface';

/** Without a `label` the spinner is decorative and hidden from screen readers. */
export function Spinner({ label }: { label?: string }) {
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      color={useSurfaceColors().primary}
    />
  );
}
