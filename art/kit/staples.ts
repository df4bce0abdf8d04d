import * as svg from "../drawing";
import { drawHerbs } from "./garnishes";
import { drawRamekin } from "./tableware";

/** Fills a bowl or a skillet. */
export function drawLiquid(color: string): svg.Layer {
  return svg.drawRecess(
    svg.createEllipse(202),
    color,
    10,
    svg.drawGradient(svg.lightenColor(color, 0.16), 190),
    svg.drawMottling(`${svg.darkenColor(color, 0.14)}77`, 44, 14, 190),
    svg.drawStroke(svg.createEllipse(201), `${svg.darkenColor(color, 0.2)}88`, 7),
    svg.drawGloss(12, 180),
  );
}

/** Fills a baking dish. `contents` are clipped to its walls. */
export function drawCasserole(color: string, ...contents: svg.Layer[]): svg.Layer {
  return svg.drawRecess(svg.createRectangle(444, 324, 40), color, 6, svg.drawGloss(40, 240, 180), ...contents);
}

export function drawBroth(color: string): svg.Layer {
  const droplets = [4, 9, 6].map(radius => svg.drawFill(svg.createEllipse(radius), "#ffe9a055"));
  return svg.groupLayers(drawLiquid(color), svg.scatterPieces(droplets, 46, 188));
}

export function drawSauce(color: string, radiusX: number, radiusY = radiusX): svg.Layer {
  return svg.drawSolid(
    svg.createBlob(radiusX, radiusY, 0.06, 12),
    color,
    3,
    svg.drawGradient(svg.lightenColor(color, 0.14), radiusX, radiusY),
    svg.drawGloss(Math.round(radiusX / 14), radiusX * 0.85, radiusY * 0.85),
  );
}

export function drawDrizzle(color: string): svg.Layer {
  return svg.drawTube("M-84 22Q-74 -52 -58 -8T-28 4T0 -4T28 4T56 -2T84 -18", color, 10);
}

export function drawSwirl(color: string, width: number): svg.Layer {
  return svg.drawTube("M0 0C20 -22 46 4 28 30S-44 48 -52 0S-6 -76 42 -60S100 20 66 66", color, width);
}

export function drawCube(color: string, size: number): svg.Layer {
  return svg.drawSolid(svg.createBlock(size, size * 0.9, size * 0.04, 3), color, Math.min(size / 7, 5));
}

/** An irregular piece of cooked meat or vegetable. */
export function drawChunk(color: string, size: number): svg.Layer {
  return svg.drawSolid(
    svg.createBlock(size, size * 0.8, size * 0.11),
    color,
    Math.min(size / 7, 5),
    svg.drawMottling(svg.darkenColor(color, 0.2), size * 0.3, 3, size * 0.4),
    svg.drawHighlight(size * 0.26, size * 0.06),
  );
}

export function drawGrains(color: string, radius: number): svg.Layer {
  const grains = [color, svg.lightenColor(color, 0.5)].map(grainColor =>
    svg.groupLayers(
      svg.drawFill(svg.createEllipse(11.5, 5.5), `${svg.darkenColor(color, 0.26)}99`),
      svg.drawFill(svg.createEllipse(10, 4.2), grainColor),
    ),
  );
  return svg.groupLayers(
    svg.drawSolid(svg.createBlob(radius, radius, 0.04, 24), color, 9),
    svg.scatterPieces(grains, Math.round(radius ** 2 / 75), radius - 5),
    svg.drawGradient(`${svg.lightenColor(color, 0.4)}88`, radius * 0.8),
  );
}

export function drawNoodles(color: string, width: number, radius: number): svg.Layer {
  const loopRadius = radius * 0.5;
  const bundle = svg.groupLayers(
    ...svg
      .createRange(3)
      .map(index =>
        svg.drawTube(svg.createArc(loopRadius - index * width, 160 + index * 14, 390 - index * 9), color, width),
      ),
  );
  return svg.groupLayers(
    svg.drawSolid(svg.createBlob(radius * 0.92), svg.darkenColor(color, 0.26), 8),
    svg.arrangeRing([bundle], 9, radius * 0.47),
    svg.scatterPieces([bundle, svg.scaleLayer(bundle, 0.85)], 20, radius * 0.5),
  );
}

export function drawPuree(color: string, radius: number): svg.Layer {
  return svg.drawSolid(
    svg.createBlob(radius, radius, 0.06, 20),
    color,
    9,
    svg.scaleLayer(drawSwirl(color, 17), radius / 112),
  );
}

export function drawPorridge(color: string): svg.Layer {
  return svg.groupLayers(
    drawLiquid(color),
    svg.drawSpeckles(svg.darkenColor(color, 0.12), 9, 110, 190),
    svg.drawSpeckles(svg.lightenColor(color, 0.5), 9, 90, 188),
  );
}

/** A browned surface of cheese or mashed potato. */
export function drawGratin(width: number, height: number): svg.Layer {
  return svg.drawSolid(
    svg.createBlock(width, height, 9, 7),
    "#fbdc86",
    5,
    svg.drawMottling("#eda63c", 42, 18, width * 0.55, height * 0.55),
    svg.drawMottling("#bd5f1c", 17, 24, width * 0.52, height * 0.52),
  );
}

/** A deep-fried coating over `outline`, with crumbs out to the given radii. */
export function drawBreading(outline: svg.Outline, color: string, radiusX: number, radiusY = radiusX): svg.Layer {
  const crumbCount = Math.round((radiusX * radiusY) / 70);
  return svg.drawSolid(
    outline,
    color,
    7,
    svg.drawGradient(svg.lightenColor(color, 0.25), radiusX, radiusY),
    svg.drawSpeckles(svg.darkenColor(color, 0.22), 5, crumbCount, radiusX, radiusY),
    svg.drawSpeckles(svg.lightenColor(color, 0.5), 4, crumbCount, radiusX, radiusY),
  );
}

export function drawPenne(color: string): svg.Layer {
  return svg.drawSolid(
    "M-40 13L-24 -13H40L24 13Z",
    color,
    4,
    svg.drawStripes(`${svg.darkenColor(color, 0.25)}88`, 1.6, 3, 7, 90),
    svg.positionLayer(svg.drawFill(svg.createEllipse(3.5, 11), svg.darkenColor(color, 0.4)), 28, 0, 32),
  );
}

export function drawMacaroni(color: string): svg.Layer {
  return svg.drawTube("M-18 10A19 19 0 0 1 18 4", color, 20);
}

export const RICE = drawGrains("#fcf4e0", 112);
export const BOWL_OF_RICE = drawGrains("#fcf4e0", 198);
export const BUTTER = drawCube("#ffe680", 44);
export const MASHED_POTATO = svg.groupLayers(
  svg.drawSolid(svg.createBlob(96, 96, 0.07, 22), "#f7e0a0", 9),
  svg.scatterPieces([svg.drawSolid(svg.createBlob(42, 30, 0.14), "#fcedbc", 6)], 9, 58),
  svg.scaleLayer(BUTTER, 0.7),
  drawHerbs(64),
);
export const CREAM_DOLLOP = drawPuree("#fffaf0", 42);
export const CREAM_SWIRL = drawSwirl("#fff4e0", 11);
export const TOFU = drawCube("#fff6e0", 42);
export const FETA = drawCube("#fffdf4", 20);
export const PARMESAN = svg.drawSolid(svg.createBlock(22, 8, 2), "#fff2c6", 1.5);
export const CHEDDAR = svg.drawTube("M-14 0Q0 -5 14 0", "#fbb62c", 7);
export const MELTED_CHEESE = svg.drawSolid(
  svg.createBlob(40, 35, 0.14, 9),
  "#fff2cc",
  2,
  svg.drawMottling("#e8ac4a", 11, 3, 24),
);
export const CROUTON = drawChunk("#e6ab55", 36);
export const PEANUT = svg.drawSolid(svg.createEllipse(11, 7), "#e8bb78", 2);
export const ALMOND = svg.drawSolid(
  "M-18 0C-6 -16 16 -12 16 0S-6 16 -18 0Z",
  "#b06a34",
  3,
  svg.drawStripes("#82451d88", 1.5, 3, 5, 90),
);
export const GRANOLA = svg.drawSolid(svg.createBlob(21, 17, 0.3), "#cf9346", 3, svg.drawSpeckles("#f2d398", 7, 4, 14));
export const SESAME = svg.drawFill(svg.createEllipse(4.5, 2.4), "#fff3d6");
export const SOY_DIP = drawRamekin("#4d2413", svg.scatterPieces([SESAME], 7, 28));
export const KETCHUP_DIP = drawRamekin("#d5301e");
export const YOGURT_DIP = drawRamekin("#f8f3e0", svg.drawSpeckles("#4f9a3a", 4, 12, 34));
export const TOMATO_SAUCE_COLOR = "#d8431f";
