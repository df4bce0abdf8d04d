import * as svg from "../drawing";

function drawLeaf(color: string): svg.Layer {
  const veins = svg.drawStroke(
    "M0 28V-22M0 14L11 2M0 14L-11 2M0 -2L8 -11M0 -2L-8 -11",
    svg.lightenColor(color, 0.35),
    1.8,
  );
  return svg.drawSolid("M0 30C-30 18 -22 -16 0 -34C22 -16 30 18 0 30Z", color, 3, veins);
}

function drawCitrusWedge(peelColor: string, fleshColor: string): svg.Layer {
  return svg.drawSolid(
    "M-46 -14A46 46 0 0 0 46 -14Z",
    peelColor,
    4,
    svg.drawFill("M-40 -14A40 39 0 0 0 40 -14Z", "#fffbe2"),
    svg.drawFill("M-35 -14A35 34 0 0 0 35 -14Z", fleshColor),
    svg.drawStroke("M0 -14V21M0 -14L26 11M0 -14L-26 11", "#fffbe2", 2.5),
  );
}

export function drawHerbs(radiusX: number, radiusY = radiusX): svg.Layer {
  const count = Math.round((radiusX + radiusY) / 18);
  return svg.groupLayers(
    svg.drawSpeckles("#2f7d2c", 5.5, count, radiusX, radiusY),
    svg.drawSpeckles("#63ad3c", 4.5, count, radiusX, radiusY),
  );
}

export function drawBlackPepper(radius: number): svg.Layer {
  return svg.drawSpeckles("#3d2a1e", 2.4, Math.round(radius / 4), radius);
}

export const BASIL_LEAF = drawLeaf("#3c9638");
export const BASIL = svg.groupLayers(
  svg.positionLayer(BASIL_LEAF, -22, -10, -62),
  svg.positionLayer(BASIL_LEAF, 22, -14, 52),
  svg.positionLayer(BASIL_LEAF, 2, 18, 170, 0.7),
);
export const CILANTRO = svg.arrangeRing(
  [svg.drawSolid("M0 12L-12 -1L-10 -9L-5 -7L0 -15L5 -7L10 -9L12 -1Z", "#48a23c", 2)],
  3,
  11,
);
export const ROSEMARY = svg.groupLayers(
  svg.drawTube("M0 -50V58", "#6d6a35", 4),
  svg.arrangeRow([svg.drawTube("M-15 -16L0 0L15 -16", "#4a8248", 5.5)], 7, 0, 15),
);
export const SCALLION = svg.groupLayers(
  svg.drawFill(svg.createEllipse(8, 7), "#dff0b4"),
  svg.drawTube(svg.createEllipse(8, 7), "#5db23e", 5),
);
export const CHILI_RING = svg.groupLayers(
  svg.drawFill(svg.createEllipse(10), "#f9b562"),
  svg.drawTube(svg.createEllipse(10), "#e02a1c", 6),
);
export const JALAPENO = svg.groupLayers(
  svg.drawFill(svg.createEllipse(14), "#cfdc82"),
  svg.drawTube(svg.createEllipse(14), "#4b8f2c", 7),
);
export const DRIED_CHILI = svg.drawSolid("M-30 -8Q10 -14 36 8Q2 6 -28 9Q-36 0 -30 -8Z", "#b01d16", 3);
export const LEMON_WEDGE = drawCitrusWedge("#f9cb1c", "#fde569");
export const LIME_WEDGE = drawCitrusWedge("#4fa02e", "#bbde62");
export const NORI = svg.drawSolid(svg.createBlock(84, 116, 1, 8), "#23392a", 3, svg.drawStripes("#3b5a3e", 2, 8, 10));
export const NORI_STRIP = svg.drawSolid(svg.createRectangle(46, 7, 1), "#23392a", 1.5);
