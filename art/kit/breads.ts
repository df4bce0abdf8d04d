import * as svg from "../drawing";
import { drawHerbs } from "./garnishes";
import { BUTTER, drawSauce } from "./staples";

const BREAD_OUTLINE = "M-78 -34C-112 -92 -40 -104 0 -98C40 -104 112 -92 78 -34L82 78Q82 94 66 94H-66Q-82 94 -82 78Z";

export function drawBreadSlice(browningColor: string): svg.Layer {
  return svg.drawSolid(
    BREAD_OUTLINE,
    "#bd7430",
    8,
    svg.scaleLayer(svg.drawFill(BREAD_OUTLINE, "#f7dc9e"), 0.89),
    svg.drawGradient(browningColor, 92, 104),
    svg.drawSpeckles("#b9743066", 4, 30, 74),
  );
}

export function drawFlatbread(outline: svg.Outline, color: string, radius: number): svg.Layer {
  return svg.drawSolid(
    outline,
    color,
    6,
    svg.drawMottling("#dc983caa", radius * 0.26, 14, radius),
    svg.drawMottling("#a85a1ecc", radius * 0.11, 20, radius * 0.92),
  );
}

/** A triangular half sandwich. Each of `fillingColors` shows as a band along the cut edge. */
export function drawSandwichHalf(breadColor: string, fillingColors: string[], ...details: svg.Layer[]): svg.Layer {
  const crumb = svg.positionLayer(svg.drawFill(svg.createTriangle(272, 142), "#fbe9bf"), 0, 6);
  const bread = svg.drawSolid(
    svg.createTriangle(300, 156),
    "#c9853c",
    6,
    crumb,
    svg.positionLayer(svg.drawGradient(breadColor, 130, 78), 0, 22),
    svg.drawSpeckles("#b9743044", 3.5, 36, 120, 70),
    ...details,
  );
  const fillings = fillingColors.map(color => svg.drawSolid(svg.createTriangle(304, 156, 6, 12), color, 3));
  return svg.stackLayers([bread, ...fillings, bread], 13);
}

/** Half of a rolled tortilla with the filling visible at the top. */
export function drawWrapHalf(fillings: svg.Layer[]): svg.Layer {
  const roll = drawFlatbread("M-68 -80H68V104Q66 146 0 146T-68 104Z", "#f4d9a0", 140);
  const fold = svg.drawStroke("M-66 -10Q10 30 64 112M-64 108Q-30 70 8 46", "#c4924ecc", 4);
  const opening = svg.drawSolid(
    svg.createEllipse(70, 62),
    "#f9e8c0",
    4,
    svg.drawFill(svg.createEllipse(61, 53), "#a8632e"),
    svg.scaleLayer(svg.scatterPieces(fillings, 20, 66, 56), 0.78),
    svg.drawStroke(svg.createEllipse(67, 59), "#f9e8c0", 9),
  );
  return svg.groupLayers(roll, fold, svg.positionLayer(opening, 0, -80));
}

export function drawBun(radius: number, ...details: svg.Layer[]): svg.Layer {
  return svg.drawSolid(
    svg.createBlob(radius, radius * 0.94, 0.015, 16),
    "#e8a850",
    10,
    svg.drawGradient("#cc7426", radius),
    svg.drawHighlight(radius * 0.68, 7),
    ...details,
  );
}

export const TOAST = drawBreadSlice("#e2a04a");
export const BUTTERED_TOAST = svg.groupLayers(TOAST, drawSauce("#f9d260", 40), svg.rotateLayer(BUTTER, 18));
export const BAGUETTE_SLICE = svg.drawSolid(
  svg.createBlob(46, 68, 0.04),
  "#c67f34",
  6,
  svg.drawFill(svg.createBlob(37, 59, 0.04), "#fbe9bf"),
  svg.drawSpeckles("#e2c184", 6, 12, 28, 48),
);
export const NAAN = svg.groupLayers(
  drawFlatbread("M0 -150C50 -150 104 20 84 90S-70 160 -84 84S-46 -150 0 -150Z", "#f7dca2", 130),
  drawHerbs(56, 104),
);
export const TORTILLA = drawFlatbread(svg.createBlob(132, 132, 0.025, 16), "#efcf92", 128);
export const PITA_WEDGE = drawFlatbread(svg.createTriangle(116, 124), "#f4d69c", 62);
