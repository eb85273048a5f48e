/** Diagrams of how something changes over time. */
import {
  createArrow,
  createCirclePath,
  createDashedLine,
  createLeaderLine,
  type Diagram,
  DIAGRAM_COLORS,
  type Shape,
} from './shapes';

const { background, outline, muted, tissue, squeeze, release } = DIAGRAM_COLORS;

function createCurve(path: string, stroke: string): Shape {
  return { path, stroke, strokeWidth: 5 };
}

export const KNACK_DIAGRAM: Diagram = {
  title: 'The timing of the knack',
  height: 132,
  shapes: [
    { path: 'M 126 100 L 150 50 L 174 100 Z', fill: outline, stroke: outline, strokeWidth: 5 },
    createCurve('M 206 28 C 234 28 222 100 252 100 L 286 100', release),
    createCurve('M 14 100 L 48 100 C 78 100 66 28 94 28 L 206 28', squeeze),
  ],
  labels: [
    { text: 'Squeeze', x: 58, y: 112, isStrong: true },
    { text: 'Hold', x: 150, y: 2 },
    { text: 'Cough', x: 150, y: 112, isStrong: true },
    { text: 'Let go', x: 242, y: 112, isStrong: true },
  ],
};

const URGE_RISE = 'M 14 120 C 80 120 90 28 140 28';
const URGE_FALL = 'C 190 28 196 112 286 116';

export const URGE_DIAGRAM: Diagram = {
  title: 'How an urge rises and fades',
  height: 170,
  shapes: [
    { path: `${URGE_RISE} ${URGE_FALL} L 286 124 L 14 124 Z`, fill: tissue },
    createDashedLine('M 88 72 L 88 166 M 204 80 L 204 166'),
    createCurve(URGE_RISE, outline),
    createCurve(`M 140 28 ${URGE_FALL}`, release),
  ],
  labels: [
    { text: 'Builds', x: 50, y: 66 },
    { text: 'Stop', x: 48, y: 130, isStrong: true },
    { text: 'Peaks', x: 140, y: 2 },
    { text: 'Keep still\nand breathe', x: 146, y: 130, isStrong: true },
    { text: 'Fades', x: 248, y: 66 },
    { text: 'Walk', x: 248, y: 130, isStrong: true },
  ],
};

/** One squeeze that starts `rise` below its peak and ends `fall` below it. */
function createSqueezePath(rise: number, fall: number): string {
  return `c 12 0 6 ${-rise} 18 ${-rise} h 18 c 12 0 6 ${fall} 18 ${fall} h 20`;
}

export const FULL_RELEASE_DIAGRAM: Diagram = {
  title: 'A full release beside a half release',
  height: 196,
  shapes: [
    createDashedLine('M 14 76 L 250 76 M 14 184 L 250 184'),
    createCurve(`M 14 76 h 8 ${createSqueezePath(46, 46).repeat(3)}`, squeeze),
    createCurve('M 76 76 h 20 m 54 0 h 20 m 54 0 h 20', release),
    createCurve(
      `M 14 184 h 8 ${createSqueezePath(50, 32)} ${createSqueezePath(32, 22)} ${createSqueezePath(22, 12)}`,
      muted,
    ),
    createArrow([234, 178], [234, 155], outline),
  ],
  labels: [
    { text: 'Full release: back to rest', x: 132, y: 0, isStrong: true },
    { text: 'Rest', x: 272, y: 66 },
    { text: 'Half release: tension builds', x: 132, y: 104, isStrong: true },
    { text: 'Rest', x: 272, y: 174 },
  ],
};

export const PAIN_CYCLE_DIAGRAM: Diagram = {
  title: 'The loop of pain and tension',
  height: 222,
  shapes: [
    { path: createCirclePath([150, 40], 38), fill: tissue },
    { path: createCirclePath([234, 144], 38), fill: tissue },
    { path: createCirclePath([66, 144], 38), fill: tissue },
    createArrow([180, 76], [205, 107], outline),
    createArrow([188, 144], [112, 144], outline),
    createArrow([95, 107], [120, 76], outline),
    { path: 'M 158 126 L 146 162', stroke: background, strokeWidth: 20 },
    { path: 'M 158 126 L 146 162', stroke: release, strokeWidth: 8 },
    createLeaderLine([146, 198], [146, 172]),
  ],
  labels: [
    { text: 'Pain', x: 150, y: 31 },
    { text: 'Floor\ntenses', x: 234, y: 125 },
    { text: 'No rest', x: 66, y: 135 },
    { text: 'Breathe and let go here', x: 150, y: 201, isStrong: true },
  ],
};
