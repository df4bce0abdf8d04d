import { darkenColor, lightenColor } from "./color";
import { groupLayers, positionLayer, type Layer, type RenderContext } from "./layer";
import { createEllipse, createRectangle, getPolarPoint, renderPathData, type Outline } from "./outline";

const SHADOW_COLOR = "#3a1a08";
const SHADOW_DEGREES = 55;
// Blur filters dominate the render time and are not visible on thin pieces.
const MIN_BLURRED_DEPTH = 6;
const CANVAS_BOUNDS = createRectangle(1200, 1200, 0);

export function drawFill(outline: Outline, color: string): Layer {
  return {
    renderSvg: ({ random }) => `<path d="${renderPathData(outline, random)}" fill="${color}" fill-rule="evenodd"/>`,
  };
}

export function drawStroke(outline: Outline, color: string, width: number): Layer {
  const style = `fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;
  return { renderSvg: ({ random }) => `<path d="${renderPathData(outline, random)}" ${style}/>` };
}

/** An ellipse that fades from `color` at its center to transparent. */
export function drawGradient(color: string, radiusX: number, radiusY = radiusX): Layer {
  return {
    renderSvg(context: RenderContext): string {
      const id = context.createElementId();
      const stops = `<stop offset="0.25" stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>`;
      const ellipse = drawFill(createEllipse(radiusX, radiusY), `url(#${id})`);
      return `<radialGradient id="${id}">${stops}</radialGradient>${ellipse.renderSvg(context)}`;
    },
  };
}

export function clipLayers(pathData: string, ...layers: Layer[]): Layer {
  return {
    renderSvg(context: RenderContext): string {
      const id = context.createElementId();
      const clipPath = `<clipPath id="${id}"><path d="${pathData}" clip-rule="evenodd"/></clipPath>`;
      return `${clipPath}<g clip-path="url(#${id})">${groupLayers(...layers).renderSvg(context)}</g>`;
    },
  };
}

/** Moves `layer` away from the light, or toward it when `distance` is negative. */
function offsetFromLight(layer: Layer, distance: number): Layer {
  return {
    renderSvg: context =>
      positionLayer(layer, ...getPolarPoint(SHADOW_DEGREES - context.rotation, distance)).renderSvg(context),
  };
}

function drawShadow(pathData: string, color: string, distance: number): Layer {
  const shadow = offsetFromLight(drawFill(pathData, color), distance);
  const depth = Math.abs(distance);
  if (depth < MIN_BLURRED_DEPTH) return shadow;
  return {
    renderSvg(context: RenderContext): string {
      const id = context.createElementId();
      const blur = `<feGaussianBlur stdDeviation="${depth * 0.5}"/>`;
      const filter = `<filter id="${id}" x="-25%" y="-25%" width="150%" height="150%" color-interpolation-filters="sRGB">`;
      return `${filter}${blur}</filter><g filter="url(#${id})">${shadow.renderSvg(context)}</g>`;
    },
  };
}

/** A raised shape with a drop shadow, a shaded edge and a lit edge. `details` are clipped to its outline. */
export function drawSolid(outline: Outline, color: string, depth: number, ...details: Layer[]): Layer {
  return {
    renderSvg(context: RenderContext): string {
      const pathData = renderPathData(outline, context.random);
      const exterior = CANVAS_BOUNDS + pathData;
      const shadedEdge = drawShadow(exterior, `${darkenColor(color, 0.3)}99`, -depth);
      const litEdge = offsetFromLight(drawFill(exterior, `${lightenColor(color, 0.55)}88`), depth * 0.45);
      return groupLayers(
        drawShadow(pathData, `${SHADOW_COLOR}44`, depth),
        drawStroke(pathData, `${darkenColor(color, 0.45)}77`, 2.6),
        drawFill(pathData, color),
        clipLayers(pathData, ...details, shadedEdge, litEdge),
      ).renderSvg(context);
    },
  };
}

/** A sunken shape, shaded on the side nearest to the light. */
export function drawRecess(pathData: string, color: string, depth: number, ...details: Layer[]): Layer {
  const innerShadow = drawShadow(CANVAS_BOUNDS + pathData, `${darkenColor(color, 0.45)}66`, depth);
  return clipLayers(pathData, drawFill(pathData, color), ...details, innerShadow);
}

/** A glossy tube along `pathData`, such as a noodle or a line of sauce. */
export function drawTube(pathData: string, color: string, width: number): Layer {
  return groupLayers(
    offsetFromLight(drawStroke(pathData, `${SHADOW_COLOR}2a`, width + 1), Math.sqrt(width) * 0.8),
    drawStroke(pathData, darkenColor(color, 0.2), width),
    offsetFromLight(drawStroke(pathData, color, width * 0.74), -width * 0.09),
    offsetFromLight(drawStroke(pathData, lightenColor(color, 0.35), width * 0.18), -width * 0.22),
  );
}
