import { createRandom, type Random } from "./random";

export interface RenderContext {
  random: Random;
  /** Sum of the ancestors' rotations in degrees. Shading subtracts it to keep the light at the top left. */
  rotation: number;
  createElementId(): string;
}

/** A reusable SVG fragment, centered on the origin. */
export interface Layer {
  renderSvg(context: RenderContext): string;
}

/** Combines `layers`, bottom first. */
export function groupLayers(...layers: Layer[]): Layer {
  return { renderSvg: context => layers.map(layer => layer.renderSvg(context)).join("") };
}

export function positionLayer(layer: Layer, x: number, y: number, degrees = 0, scale = 1): Layer {
  return {
    renderSvg(context: RenderContext): string {
      const content = layer.renderSvg({ ...context, rotation: context.rotation + degrees });
      return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${content}</g>`;
    },
  };
}

export function rotateLayer(layer: Layer, degrees: number): Layer {
  return positionLayer(layer, 0, 0, degrees);
}

export function scaleLayer(layer: Layer, scale: number): Layer {
  return positionLayer(layer, 0, 0, 0, scale);
}

/** Combines `layer` with its reflection across the vertical axis. */
export function mirrorLayer(layer: Layer): Layer {
  return groupLayers(layer, { renderSvg: context => `<g transform="scale(-1 1)">${layer.renderSvg(context)}</g>` });
}

/** Renders a square SVG document of `size` pixels with the origin at its center. */
export function renderDocument(layer: Layer, size: number, seed: string): string {
  let elementCount = 0;
  const content = layer.renderSvg({
    random: createRandom(seed),
    rotation: 0,
    createElementId: () => `id${elementCount++}`,
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${content}</svg>`;
}
