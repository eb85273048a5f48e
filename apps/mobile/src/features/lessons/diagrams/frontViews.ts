/** Pairs of panels seen from the front. Each panel is drawn around x = 0 and then translated. */
import {
  createArrow,
  createCirclePath,
  createDashedLine,
  createLeaderLine,
  createOrgan,
  type Diagram,
  DIAGRAM_COLORS,
  type DiagramLabel,
  type Shape,
  translateShapes,
} from './shapes';

const { outline, muted, tissue, squeeze, release } = DIAGRAM_COLORS;

const LEFT_PANEL_X = 76;
const RIGHT_PANEL_X = 224;

const LIFTED_FLOOR = 'M -52 112 C -30 120 30 120 52 112';
const LOWERED_FLOOR = 'M -52 112 C -34 156 34 156 52 112';
const PELVIC_BONES: Shape = {
  path: 'M -58 62 Q -60 92 -52 112 M 58 62 Q 60 92 52 112',
  stroke: muted,
  strokeWidth: 12,
};

// Each outline is the bladder joined to the urethra.
const CLOSED_BLADDER =
  'M -5 168 L -5 136 Q -5 128 -1 124 L -1 112 Q -5 108 -5 100 C -8 90 -38 86 -38 60 C -38 24 38 24 38 60 C 38 86 8 90 5 100 Q 5 108 1 112 L 1 124 Q 5 128 5 136 L 5 168';
const OPEN_BLADDER =
  'M -5 176 L -5 118 C -8 108 -38 104 -38 78 C -38 42 38 42 38 78 C 38 104 8 108 5 118 L 5 176';

function createLiftedPanel(floorColor: string): Shape[] {
  return [
    { path: LIFTED_FLOOR, stroke: floorColor, strokeWidth: 14 },
    PELVIC_BONES,
    createOrgan(CLOSED_BLADDER),
  ];
}

const LOWERED_PANEL: Shape[] = [
  { path: LOWERED_FLOOR, stroke: release, strokeWidth: 10 },
  PELVIC_BONES,
  createOrgan(OPEN_BLADDER),
  createArrow([-34, 152], [-34, 174], release),
  createArrow([34, 152], [34, 174], release),
];

function createPanelLabels(x: number, heading: string, caption: string): DiagramLabel[] {
  return [
    { text: heading, x, y: 0, isStrong: true },
    { text: caption, x, y: 184 },
  ];
}

const BLADDER_LABELS: DiagramLabel[] = [
  { text: 'Bladder', x: LEFT_PANEL_X, y: 51 },
  { text: 'Bladder', x: RIGHT_PANEL_X, y: 69 },
];

export const SQUEEZE_AND_RELEASE_DIAGRAM: Diagram = {
  title: 'A squeeze beside a release',
  height: 222,
  shapes: [
    ...translateShapes(LEFT_PANEL_X, [
      ...createLiftedPanel(squeeze),
      createArrow([-30, 158], [-30, 134], squeeze),
      createArrow([30, 158], [30, 134], squeeze),
    ]),
    ...translateShapes(RIGHT_PANEL_X, LOWERED_PANEL),
  ],
  labels: [
    ...createPanelLabels(LEFT_PANEL_X, 'Squeeze', 'Floor lifts,\nurethra closes'),
    ...createPanelLabels(RIGHT_PANEL_X, 'Release', 'Floor softens\nand drops'),
    ...BLADDER_LABELS,
  ],
};

export const TIGHT_AND_RELAXED_DIAGRAM: Diagram = {
  title: 'A tight floor beside a relaxed one',
  height: 222,
  shapes: [
    ...translateShapes(LEFT_PANEL_X, [
      createDashedLine(LOWERED_FLOOR),
      ...createLiftedPanel(squeeze),
    ]),
    ...translateShapes(RIGHT_PANEL_X, LOWERED_PANEL),
  ],
  labels: [
    ...createPanelLabels(LEFT_PANEL_X, 'Holding on', 'Floor stays\nhigh and tight'),
    ...createPanelLabels(RIGHT_PANEL_X, 'Letting go', 'Floor sinks\nand lengthens'),
    ...BLADDER_LABELS,
  ],
};

const RESTING_FLOOR: Shape = {
  path: 'M -44 140 C -24 158 24 158 44 140',
  stroke: tissue,
  strokeWidth: 11,
};
const SPHINCTER: Shape = { path: 'M -9 152 L 9 152', stroke: squeeze, strokeWidth: 18 };

export const SURGERY_DIAGRAM: Diagram = {
  title: 'Before and after the prostate is removed',
  height: 206,
  shapes: [
    ...translateShapes(64, [
      RESTING_FLOOR,
      SPHINCTER,
      { path: createCirclePath([0, 113], 24), fill: tissue, stroke: outline },
      createOrgan(
        'M -4 186 L -4 100 C -8 90 -38 86 -38 60 C -38 24 38 24 38 60 C 38 86 8 90 4 100 L 4 186',
      ),
    ]),
    ...translateShapes(236, [
      RESTING_FLOOR,
      SPHINCTER,
      createOrgan(
        'M -4 186 L -4 138 C -8 122 -38 116 -38 88 C -38 52 38 52 38 88 C 38 116 8 122 4 138 L 4 186',
      ),
    ]),
    createLeaderLine([116, 104], [79, 113]),
    createLeaderLine([120, 184], [77, 156]),
    createLeaderLine([180, 184], [223, 156]),
  ],
  labels: [
    { text: 'Before', x: 64, y: 0, isStrong: true },
    { text: 'Bladder', x: 64, y: 51 },
    { text: 'Prostate', x: 150, y: 93 },
    { text: 'After removal', x: 236, y: 0, isStrong: true },
    { text: 'Bladder', x: 236, y: 79 },
    { text: 'Sphincter', x: 150, y: 185, isStrong: true },
  ],
};

/** @param waistX Half the width of the belly at its control points. */
function createTorso(waistX: number): Shape {
  return {
    path: `M -12 26 L 12 26 C 14 38 48 34 48 56 L 44 96 C ${waistX} 124 ${waistX} 146 44 174 C 44 216 -44 216 -44 174 C ${-waistX} 146 ${-waistX} 124 -44 96 L -48 56 C -48 34 -14 38 -12 26 Z`,
    fill: tissue,
  };
}

export const BREATH_DIAGRAM: Diagram = {
  title: 'How the breath moves the pelvic floor',
  height: 234,
  shapes: [
    ...translateShapes(58, [
      createTorso(56),
      createOrgan('M -6 52 C -24 42 -36 70 -36 100 Q -20 92 -6 92 Z'),
      createOrgan('M 6 52 C 24 42 36 70 36 100 Q 20 92 6 92 Z'),
      { path: 'M -39 110 C -20 98 20 98 39 110', stroke: outline, strokeWidth: 6 },
      { path: 'M -32 176 C -18 200 18 200 32 176', stroke: release, strokeWidth: 8 },
      createArrow([0, 112], [0, 134], outline),
      createArrow([0, 158], [0, 180], release),
    ]),
    ...translateShapes(242, [
      createTorso(38),
      createOrgan('M -6 52 C -22 44 -33 64 -34 86 Q -22 72 -6 72 Z'),
      createOrgan('M 6 52 C 22 44 33 64 34 86 Q 22 72 6 72 Z'),
      { path: 'M -37 104 C -26 74 26 74 37 104', stroke: outline, strokeWidth: 6 },
      { path: 'M -32 176 C -18 182 18 182 32 176', stroke: release, strokeWidth: 8 },
      createArrow([0, 116], [0, 94], outline),
      createArrow([0, 168], [0, 146], release),
    ]),
    createLeaderLine([122, 88], [97, 110]),
    createLeaderLine([180, 88], [205, 104]),
    createLeaderLine([124, 176], [90, 176]),
    createLeaderLine([176, 176], [210, 176]),
  ],
  labels: [
    { text: 'Breathe in', x: 58, y: 0, isStrong: true },
    { text: 'Floor lowers', x: 58, y: 214 },
    { text: 'Breathe out', x: 242, y: 0, isStrong: true },
    { text: 'Floor returns', x: 242, y: 214 },
    { text: 'Diaphragm', x: 150, y: 68 },
    { text: 'Pelvic\nfloor', x: 150, y: 157 },
  ],
};
