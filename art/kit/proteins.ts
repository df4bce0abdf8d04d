import * as svg from "../drawing";
import { drawBlackPepper } from "./garnishes";
import { drawChunk } from "./staples";

export function drawDrumstick(color: string, ...details: svg.Layer[]): svg.Layer {
  const bone = svg.groupLayers(
    svg.drawTube("M0 40V100", "#f7ead0", 19),
    svg.positionLayer(svg.arrangeRow([svg.drawSolid(svg.createEllipse(13), "#f7ead0", 3)], 2, 18), 0, 106),
  );
  const outline = "M0 -92C62 -92 68 -22 38 20Q20 44 17 68Q0 76 -17 68Q-20 44 -38 20C-68 -22 -62 -92 0 -92Z";
  return svg.groupLayers(
    bone,
    svg.drawSolid(
      outline,
      color,
      9,
      svg.positionLayer(svg.drawGradient(svg.lightenColor(color, 0.3), 44, 54), -4, -38),
      ...details,
    ),
  );
}

export function drawGrilledCut(outline: svg.Outline, color: string, ...details: svg.Layer[]): svg.Layer {
  return svg.drawSolid(
    outline,
    color,
    10,
    svg.drawGradient(svg.lightenColor(color, 0.22), 80, 130),
    ...details,
    svg.drawStripes(`${svg.darkenColor(color, 0.55)}bb`, 9, 7, 36, 55),
    drawBlackPepper(80),
    svg.drawGloss(6, 55, 100),
  );
}

export function drawMeatSlice(crustColor: string, centerColor: string): svg.Layer {
  return svg.drawSolid(
    svg.createBlob(52, 70, 0.06),
    crustColor,
    5,
    svg.drawFill(svg.createBlob(43, 61, 0.06), svg.lightenColor(centerColor, 0.2)),
    svg.drawGradient(centerColor, 42, 58),
    svg.drawStroke("M-20 -28Q0 -38 18 -22M-24 2Q0 -10 24 6M-16 30Q0 22 16 34", "#ffffff44", 3),
  );
}

/** One strip of a sliced cutlet, with its cut face visible. */
export function drawCutletStrip(crust: svg.Layer): svg.Layer {
  return svg.groupLayers(
    svg.positionLayer(svg.drawSolid(svg.createRectangle(40, 132, 14), "#f9e8d2", 4), -10, 0),
    crust,
  );
}

export function drawWholeFish(color: string, ...details: svg.Layer[]): svg.Layer {
  const fins = svg.drawSolid(
    "M130 0L204 -54Q186 0 204 54ZM-50 -56L10 -92L74 -38ZM0 56L44 82L70 36Z",
    svg.darkenColor(color, 0.2),
    4,
    svg.drawStripes("#ffffff33", 2, 20, 10, 80),
  );
  const cuts = svg.arrangeRow([svg.drawTube("M8 -34Q-8 0 0 34", "#fbefd8", 8)], 4, 42);
  const body = svg.drawSolid(
    "M-196 4C-130 -92 60 -80 152 -12V12C60 78 -130 88 -196 4Z",
    color,
    8,
    svg.positionLayer(svg.drawGradient("#fbf3e0", 190, 52), -20, 40),
    ...details,
    cuts,
    svg.drawStroke("M-112 -52Q-80 0 -112 54", svg.darkenColor(color, 0.35), 4),
  );
  const eye = svg.groupLayers(
    svg.drawFill(svg.createEllipse(11), "#fffaf0"),
    svg.drawFill(svg.createEllipse(6), "#2c2a2e"),
  );
  return svg.groupLayers(fins, body, svg.positionLayer(eye, -148, -10));
}

export const YOLK = svg.drawSolid(
  svg.createEllipse(30),
  "#fca311",
  5,
  svg.drawGradient("#ffc22e", 26),
  svg.drawHighlight(19, 5),
);
export const POACHED_EGG = svg.groupLayers(svg.drawSolid(svg.createBlob(64, 58, 0.12), "#fffcf4", 4), YOLK);
export const FRIED_EGG = svg.groupLayers(
  svg.drawSolid(svg.createBlob(84, 78, 0.06, 26), "#e8b565", 3),
  svg.drawSolid(svg.createBlob(80, 74, 0.08), "#fffdf7", 3),
  svg.positionLayer(YOLK, 4, -3, 0, 1.1),
  drawBlackPepper(56),
);
export const BOILED_EGG = svg.drawSolid(
  "M0 -52C44 -50 58 48 0 48S-44 -50 0 -52Z",
  "#fffcf2",
  5,
  svg.positionLayer(svg.drawRecess(svg.createEllipse(25), "#fdc22c", 3, svg.drawGradient("#f8960f", 20)), 0, 8),
);
export const EGG_CURD = svg.drawSolid(
  svg.createBlob(32, 23, 0.28),
  "#fdd550",
  4,
  svg.drawMottling("#fff2b0", 16, 3, 16),
);
export const BEEF_CHUNK = svg.drawSolid(
  svg.createBlock(58, 48, 6),
  "#96502c",
  5,
  svg.drawGradient("#b46c40", 24),
  svg.drawStripes("#5e2c1666", 2.5, 4, 11, 70),
);
export const BEEF_STRIP = svg.drawSolid(
  svg.createBlock(84, 32, 6, 3),
  "#86482a",
  4,
  svg.drawStroke("M-30 -2Q-10 -10 4 0T30 -2", "#c08a5c", 3),
);
export const MINCE = svg.drawSolid(svg.createBlob(13, 11, 0.3, 7), "#84432a", 3);
export const CHICKEN_PIECE = drawChunk("#f2d5a4", 50);
export const BACON_BIT = svg.drawSolid(
  svg.createBlock(30, 20, 2),
  "#bb4630",
  3,
  svg.drawStripes("#f5c4a0", 5, 1, 0, 90),
);
export const SAUSAGE = svg.groupLayers(
  svg.drawTube("M-8 -98Q26 0 -8 98", "#ab532a", 48),
  svg.positionLayer(svg.arrangeRow([svg.drawStroke("M-11 5L11 -5", "#5e2812", 6)], 5, 0, 32), 6, 0),
);
export const MEATBALL = svg.drawSolid(
  svg.createBlob(42, 42, 0.06, 16),
  "#8c4727",
  7,
  svg.drawGradient("#b8703c", 36),
  svg.drawSpeckles("#74381c", 4, 16, 38),
  svg.drawHighlight(27, 4),
);
const SHRIMP_TAIL = svg.drawSolid("M14 26L-16 14L-8 29L-14 46Z", "#e8502c", 2);
export const SHRIMP = svg.groupLayers(
  SHRIMP_TAIL,
  svg.drawSolid(
    "M-34 -4C-48 -40 14 -54 36 -20C50 6 34 34 8 34L7 21C22 14 20 -8 2 -11C-12 -12 -22 6 -34 -4Z",
    "#f9834e",
    4,
    svg.drawGradient("#ffe0c6", 34),
    svg.drawStroke("M-10 -10L-18 -42M4 -10L12 -42M14 -4L40 -22M17 6L46 8M14 16L32 32", "#ffe6d2", 3),
  ),
);
export const MUSSEL = svg.drawSolid(
  "M0 -46C34 -22 32 42 0 44S-28 -10 0 -46Z",
  "#2b2c40",
  4,
  svg.drawGradient("#8e9ab4", 22, 38),
  svg.positionLayer(svg.drawSolid(svg.createBlob(13, 22), "#f7993e", 3), 0, 8),
);
