import type { SessionKind } from '../records';

export const POSITIONS = ['lying', 'sitting', 'standing', 'moving'] as const;
export type Position = (typeof POSITIONS)[number];

type PhaseAction =
  { type: 'squeeze' | 'release' | 'rest' } | { type: 'breathe'; direction: 'in' | 'out' };

export type TemplatePhase = PhaseAction & { seconds: number | 'holdTarget'; instruction: string };

/** A `TemplatePhase` with its duration resolved. */
export type Phase = PhaseAction & { seconds: number; instruction: string };

export interface PhaseSet {
  reps: number;
  phases: TemplatePhase[];
}

export interface SessionTemplate {
  id: string;
  name: string;
  kind: SessionKind;
  position: Position;
  /** Shown during the lead-in. */
  positionInstruction: string;
  sets: PhaseSet[];
}

export function isSqueezeKind(kind: SessionKind): boolean {
  return kind !== 'release';
}

export function usesHoldTarget(template: SessionTemplate): boolean {
  return template.sets.some((set) => set.phases.some((phase) => phase.seconds === 'holdTarget'));
}

/** Returns the flat list of phases that the player runs. */
export function expandPhases(template: SessionTemplate, holdTargetSeconds: number): Phase[] {
  return template.sets.flatMap((set) => {
    const phases = set.phases.map((phase) => ({
      ...phase,
      seconds: phase.seconds === 'holdTarget' ? holdTargetSeconds : phase.seconds,
    }));
    return Array.from({ length: set.reps }, () => phases).flat();
  });
}

export function getTemplateSeconds(template: SessionTemplate, holdTargetSeconds: number): number {
  return expandPhases(template, holdTargetSeconds).reduce((sum, phase) => sum + phase.seconds, 0);
}
