import { rotateLayer, type Layer } from "./layer";
import { arrangeRow, scatterPieces } from "./layout";
import { createArc, createBlob } from "./outline";
import { drawFill, drawGradient, drawStroke } from "./paint";

/** Sharp spots of radius `size`, for seeds, spices and crumbs. */
export function drawSpeckles(color: string, size: number, count: number, radiusX: number, radiusY = radiusX): Layer {
  return scatterPieces([drawFill(createBlob(size, size * 0.7, 0.4, 5), color)], count, radiusX, radiusY);
}

/** Soft spots of radius `size`, for browning. */
export function drawMottling(color: string, size: number, count: number, radiusX: number, radiusY = radiusX): Layer {
  return scatterPieces(
    [drawGradient(color, size, size * 0.7), drawGradient(color, size * 0.55)],
    count,
    radiusX,
    radiusY,
  );
}

/** Parallel lines that span the canvas, for use as a clipped detail. */
export function drawStripes(color: string, width: number, count: number, step: number, degrees = 0): Layer {
  return rotateLayer(arrangeRow([drawStroke("M0 -460V460", color, width)], count, step), degrees);
}

/** A specular highlight at the top left of a round surface, whatever the rotation of its ancestors. */
export function drawHighlight(radius: number, width: number): Layer {
  const arc = drawStroke(createArc(radius, 205, 250), "#ffffff99", width);
  return { renderSvg: context => rotateLayer(arc, -context.rotation).renderSvg(context) };
}

/** Short reflections that make a surface look wet. */
export function drawGloss(count: number, radiusX: number, radiusY = radiusX): Layer {
  return scatterPieces([drawStroke("M-8 1Q0 -3 8 1", "#ffffff55", 3.5)], count, radiusX, radiusY);
}
