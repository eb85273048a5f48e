import type { DiagramId } from '@plinth/domain';

import { FULL_RELEASE_DIAGRAM, KNACK_DIAGRAM, PAIN_CYCLE_DIAGRAM, URGE_DIAGRAM } from './charts';
import {
  BREATH_DIAGRAM,
  SQUEEZE_AND_RELEASE_DIAGRAM,
  SURGERY_DIAGRAM,
  TIGHT_AND_RELAXED_DIAGRAM,
} from './frontViews';
import type { Diagram } from './shapes';
import { AFTER_DRIBBLE_DIAGRAM, ANATOMY_DIAGRAM, SELF_CHECK_DIAGRAM } from './sideViews';

export const DIAGRAMS: Record<DiagramId, Diagram> = {
  afterDribble: AFTER_DRIBBLE_DIAGRAM,
  anatomy: ANATOMY_DIAGRAM,
  breath: BREATH_DIAGRAM,
  fullRelease: FULL_RELEASE_DIAGRAM,
  knack: KNACK_DIAGRAM,
  painCycle: PAIN_CYCLE_DIAGRAM,
  selfCheck: SELF_CHECK_DIAGRAM,
  squeezeAndRelease: SQUEEZE_AND_RELEASE_DIAGRAM,
  surgery: SURGERY_DIAGRAM,
  tightAndRelaxed: TIGHT_AND_RELAXED_DIAGRAM,
  urge: URGE_DIAGRAM,
};
