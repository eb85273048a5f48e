import { DIAGRAM_IDS } from '@plinth/domain';
import { Skia } from '@shopify/react-native-skia';

import { DIAGRAMS } from '.';
import { DIAGRAM_WIDTH, type Shape } from './shapes';

function isInsideCanvas({ path, offsetX = 0 }: Shape, canvasHeight: number): boolean {
  const bounds = Skia.Path.MakeFromSVGString(path)?.computeTightBounds();
  if (!bounds) throw new Error(`path must be SVG path data, received "${path}"`);
  const left = bounds.x + offsetX;
  return (
    left >= 0 &&
    left + bounds.width <= DIAGRAM_WIDTH &&
    bounds.y >= 0 &&
    bounds.y + bounds.height <= canvasHeight
  );
}

it.each(DIAGRAM_IDS)('keeps every shape of %s inside the canvas', (diagramId) => {
  const { shapes, height } = DIAGRAMS[diagramId];

  expect(shapes.filter((shape) => !isInsideCanvas(shape, height))).toEqual([]);
});
