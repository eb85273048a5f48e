import { getPhaseCue, type Phase, type SessionTemplate } from '@plinth/domain';

import { CUE_APPEARANCE } from '../../lib/cues/cueAppearance';

/** A screen reader cannot finish an instruction within a shorter phase. */
const MIN_SPOKEN_INSTRUCTION_SECONDS = 3;

export interface PhaseText {
  label: string;
  instruction: string;
  announcement: string;
}

function getPhaseLabel(phase: Phase, isDiscreet: boolean): string {
  const { label, letter } = CUE_APPEARANCE[getPhaseCue(phase)];
  return isDiscreet ? `Phase ${letter}` : label;
}

export function getLeadInText(template: SessionTemplate, isDiscreet: boolean): PhaseText {
  const instruction = isDiscreet
    ? `Position: ${template.position}, or as you are.`
    : template.positionInstruction;
  return { label: 'Get ready', instruction, announcement: `Get ready. ${instruction}` };
}

export function getPhaseText(phase: Phase, isDiscreet: boolean): PhaseText {
  const label = getPhaseLabel(phase, isDiscreet);
  if (isDiscreet) return { label, instruction: '', announcement: label };

  const { instruction, seconds } = phase;
  const isSpoken = seconds >= MIN_SPOKEN_INSTRUCTION_SECONDS;
  return { label, instruction, announcement: isSpoken ? `${label}. ${instruction}` : label };
}

export function getNextPhaseText(nextPhase: Phase | undefined, isDiscreet: boolean): string {
  if (!nextPhase) return 'Last phase';
  const label = getPhaseLabel(nextPhase, isDiscreet);
  return isDiscreet ? `Next: ${label}` : `Next: ${label.toLowerCase()} for ${nextPhase.seconds} s`;
}
