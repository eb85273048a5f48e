/** Diagrams are data, in units that scale so that `DIAGRAM_WIDTH` fills the available width. */
import { colors } from '@plinth/tokens';

export const DIAGRAM_WIDTH = 300;

const ARROW_HEAD_LENGTH = 8;
const ARROW_HEAD_RADIANS = 0.65;

export const DIAGRAM_COLORS = {
  background: colors.cardInverse,
  outline: colors.textPrimaryInverse,
  muted: colors.textSecondaryInverse,
  tissue: colors.trackInverse,
  squeeze: colors.accentInverse,
  release: colors.releaseInverse,
} as const;

export interface Shape {
  /** SVG path data. */
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  isDashed?: boolean;
  offsetX?: number;
}

export interface DiagramLabel {
  text: string;
  /** The horizontal centre of the text. */
  x: number;
  /** The top of the text. */
  y: number;
  isStrong?: boolean;
}

export interface Diagram {
  /** The accessible name of the drawing. */
  title: string;
  height: number;
  /** In painting order. */
  shapes: Shape[];
  /** In reading order. */
  labels: DiagramLabel[];
}

type Point = [x: number, y: number];

export function translateShapes(offsetX: number, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({ ...shape, offsetX }));
}

export function createCirclePath([x, y]: Point, radius: number): string {
  const halfArc = `A ${radius} ${radius} 0 0 1`;
  return `M ${x - radius} ${y} ${halfArc} ${x + radius} ${y} ${halfArc} ${x - radius} ${y} Z`;
}

export function createOrgan(path: string): Shape {
  return { path, fill: DIAGRAM_COLORS.background, stroke: DIAGRAM_COLORS.outline };
}

export function createDashedLine(path: string): Shape {
  return { path, stroke: DIAGRAM_COLORS.muted, strokeWidth: 1.5, isDashed: true };
}

export function createArrow(start: Point, end: Point, stroke: string): Shape {
  const [endX, endY] = end;
  const angle = Math.atan2(start[1] - endY, start[0] - endX);
  const [firstBarb, secondBarb] = [angle - ARROW_HEAD_RADIANS, angle + ARROW_HEAD_RADIANS].map(
    (barbAngle) =>
      `${endX + ARROW_HEAD_LENGTH * Math.cos(barbAngle)} ${endY + ARROW_HEAD_LENGTH * Math.sin(barbAngle)}`,
  );
  const tip = end.join(' ');
  const path = `M ${start.join(' ')} L ${tip} M ${firstBarb} L ${tip} L ${secondBarb}`;
  return { path, stroke, strokeWidth: 3 };
}

/** A line from a label at `start` to a dot on the labelled part at `end`. */
export function createLeaderLine(start: Point, end: Point): Shape {
  const path = `M ${start.join(' ')} L ${end.join(' ')} ${createCirclePath(end, 2)}`;
  return { path, fill: DIAGRAM_COLORS.outline, stroke: DIAGRAM_COLORS.outline, strokeWidth: 1 };
}
