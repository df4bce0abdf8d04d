import { createRange, getCyclicItem } from "./array";
import { groupLayers, positionLayer, type Layer, type RenderContext } from "./layer";
import { getPolarPoint } from "./outline";
import { shuffleItems } from "./random";

const GOLDEN_ANGLE = 137.508;

/** Covers an ellipse evenly with `count` pieces, outermost first so that they overlap like a heap. */
export function scatterPieces(pieces: Layer[], count: number, radiusX: number, radiusY = radiusX): Layer {
  return {
    renderSvg(context: RenderContext): string {
      const { random } = context;
      const startDegrees = random.getNumber(0, 360);
      const repeatedPieces = createRange(count).map(index => getCyclicItem(pieces, index));
      const layers = shuffleItems(repeatedPieces, random).map((piece, index) => {
        const distance = Math.sqrt((count - index - 0.7) / count);
        const degrees = startDegrees + index * GOLDEN_ANGLE + random.getNumber(-7, 7);
        const [x, y] = getPolarPoint(degrees, radiusX * distance, radiusY * distance);
        return positionLayer(piece, x, y, random.getNumber(0, 360), random.getNumber(0.88, 1.12));
      });
      return groupLayers(...layers).renderSvg(context);
    },
  };
}

/** Spaces `count` pieces around a circle, each with its top pointing outward. */
export function arrangeRing(pieces: Layer[], count: number, radius: number): Layer {
  const layers = createRange(count).map(index => {
    const degrees = (index * 360) / count;
    return positionLayer(getCyclicItem(pieces, index), ...getPolarPoint(degrees - 90, radius), degrees);
  });
  return groupLayers(...layers);
}

/** Spaces `count` pieces along a line through the origin. */
export function arrangeRow(pieces: Layer[], count: number, stepX: number, stepY = 0): Layer {
  const layers = createRange(count).map(index => {
    const offset = index - (count - 1) / 2;
    return positionLayer(getCyclicItem(pieces, index), offset * stepX, offset * stepY);
  });
  return groupLayers(...layers);
}

export function arrangeGrid(piece: Layer, columnCount: number, rowCount: number, step: number): Layer {
  return arrangeRow([arrangeRow([piece], columnCount, step)], rowCount, 0, step);
}

/** Offsets each layer upward by `step`, which exposes the lower edge of the layer beneath it. */
export function stackLayers(layers: Layer[], step: number): Layer {
  return arrangeRow(layers, layers.length, 0, -step);
}
