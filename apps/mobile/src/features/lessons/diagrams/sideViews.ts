/** A section through the middle of the pelvis, facing left. */
import {
  createArrow,
  createCirclePath,
  createLeaderLine,
  createOrgan,
  type Diagram,
  DIAGRAM_COLORS,
  type Shape,
} from './shapes';

const { background, outline, muted, tissue, squeeze, release } = DIAGRAM_COLORS;

const BODY =
  'M 80 2 C 70 40 72 80 75 112 C 76 130 68 138 58 148 C 47 159 43 178 43 200 C 43 215 66 215 66 200 C 66 190 69 183 77 182 C 74 198 79 219 97 219 C 116 219 119 200 128 195 C 144 189 166 191 190 190 C 204 208 240 212 262 190 C 287 164 286 114 268 74 C 257 50 251 26 252 2 Z';
const PUBIC_BONE =
  'M 87 97 C 97 92 106 108 109 123 C 111 137 100 141 93 132 C 85 121 80 102 87 97 Z';
const SPINE =
  'M 220 4 L 240 4 C 242 36 262 60 262 90 C 262 110 252 125 238 133 C 234 134 232 130 235 127 C 244 116 248 104 246 90 C 242 62 222 42 220 4 Z';
const BLADDER =
  'M 97 68 C 99 47 126 39 148 42 C 172 45 182 66 176 83 C 171 96 156 103 146 105 C 128 103 95 90 97 68 Z';
const RECTUM =
  'M 196 46 C 205 62 202 80 191 100 C 183 114 179 128 183 146 C 186 158 186 174 186 190 L 195 190 C 195 172 195 158 199 146 C 205 130 222 116 228 94 C 233 74 226 52 215 37 C 207 27 190 35 196 46 Z';
const URETHRA =
  'M 146 104 L 146 154 C 146 178 126 178 106 169 C 88 161 72 156 62 169 C 56 177 54.5 190 54.5 207';
const PELVIC_FLOOR = 'M 104 131 C 130 156 200 163 236 130';
const FINGERTIPS = [
  createOrgan('M 146 232 L 146 200 C 146 190 160 190 160 200 L 160 232'),
  createOrgan('M 160 232 L 160 200 C 160 190 174 190 174 200 L 174 232'),
];

function createPelvis(floorColor: string): Shape[] {
  return [
    { path: BODY, fill: tissue },
    { path: PELVIC_FLOOR, stroke: floorColor, strokeWidth: 13 },
    { path: PUBIC_BONE, fill: muted },
    { path: SPINE, fill: muted },
    createOrgan(RECTUM),
    createOrgan(createCirclePath([147, 121], 17)),
    createOrgan(BLADDER),
    { path: URETHRA, stroke: outline, strokeWidth: 8 },
    { path: URETHRA, stroke: background, strokeWidth: 4.5 },
    // Covers the line cap, so that the urethra opens into the bladder.
    { path: createCirclePath([146, 97], 6), fill: background },
  ];
}

export const ANATOMY_DIAGRAM: Diagram = {
  title: 'Where the pelvic floor lies',
  height: 250,
  shapes: [
    ...createPelvis(squeeze),
    createLeaderLine([52, 110], [86, 110]),
    { path: 'M 185 26 L 185 92', stroke: outline, strokeWidth: 1 },
    createLeaderLine([185, 92], [157, 121]),
    createLeaderLine([204, 228], [210, 98]),
    createLeaderLine([264, 228], [249, 124]),
    createLeaderLine([134, 228], [166, 152]),
    createLeaderLine([36, 228], [54, 194]),
  ],
  labels: [
    { text: 'Front', x: 36, y: 4 },
    { text: 'Pubic\nbone', x: 30, y: 91 },
    { text: 'Bladder', x: 138, y: 61 },
    { text: 'Prostate', x: 178, y: 6 },
    { text: 'Urethra', x: 36, y: 230 },
    { text: 'Pelvic floor', x: 116, y: 230, isStrong: true },
    { text: 'Rectum', x: 196, y: 230 },
    { text: 'Tailbone', x: 264, y: 230 },
  ],
};

export const SELF_CHECK_DIAGRAM: Diagram = {
  title: 'What moves in a squeeze',
  height: 274,
  shapes: [
    ...createPelvis(squeeze),
    ...FINGERTIPS,
    createArrow([32, 156], [58, 134], squeeze),
    createArrow([97, 212], [97, 186], squeeze),
    createArrow([165, 185], [165, 165], squeeze),
  ],
  labels: [
    { text: 'Bladder', x: 138, y: 61 },
    { text: 'Penis\ndraws in', x: 38, y: 84, isStrong: true },
    { text: 'Testicles\nrise', x: 80, y: 236, isStrong: true },
    { text: 'Skin lifts off\nyour fingertips', x: 184, y: 236, isStrong: true },
  ],
};

export const AFTER_DRIBBLE_DIAGRAM: Diagram = {
  title: 'Where the last drops collect',
  height: 274,
  shapes: [
    ...createPelvis(tissue),
    { path: 'M 145 162 C 140 177 126 177 112 171.5', stroke: release, strokeWidth: 10 },
    ...FINGERTIPS,
    createLeaderLine([66, 112], [126, 174]),
    createArrow([174, 243], [108, 243], outline),
  ],
  labels: [
    { text: 'Bladder', x: 138, y: 61 },
    { text: 'Pooled\nurine', x: 38, y: 84, isStrong: true },
    { text: 'Fingertips', x: 216, y: 212 },
    { text: 'Press gently, stroke forward', x: 150, y: 254, isStrong: true },
  ],
};
