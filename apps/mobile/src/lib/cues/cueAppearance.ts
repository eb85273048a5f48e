import type { Cue } from '@plinth/domain';
import { colors } from '@plinth/tokens';

/** Sizes of the guide's disc, as a fraction of its ring. */
export const CONTRACTED_SCALE = 0.44;
export const RESTING_SCALE = 0.66;
export const OPEN_SCALE = 0.86;

interface CueAppearance {
  label: string;
  /** Replaces the label in discreet mode. Fixed for each cue, so that the user can learn it. */
  letter: string | null;
  color: string;
  scale: number;
}

export const CUE_APPEARANCE: Record<Cue, CueAppearance> = {
  squeeze: { label: 'Squeeze', letter: 'A', color: colors.accent, scale: CONTRACTED_SCALE },
  release: { label: 'Release', letter: 'B', color: colors.release, scale: OPEN_SCALE },
  rest: { label: 'Rest', letter: 'C', color: colors.textSecondary, scale: RESTING_SCALE },
  breatheIn: { label: 'Breathe in', letter: 'D', color: colors.release, scale: OPEN_SCALE },
  breatheOut: { label: 'Breathe out', letter: 'E', color: colors.release, scale: RESTING_SCALE },
  end: { label: 'Finished', letter: null, color: colors.cardInverse, scale: RESTING_SCALE },
};
