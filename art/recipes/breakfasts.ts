import * as svg from "../drawing";
import * as kit from "../kit";
import type { Recipes } from "./recipe";

const JAM_DIP = kit.drawRamekin("#c11f3a", svg.drawSpeckles("#f58a8a", 3, 12, 36));
const SYRUP_COLOR = "#b85e14";
const AVOCADO_TOAST = svg.groupLayers(
  kit.TOAST,
  svg.drawSolid(svg.createBlock(140, 150, 7, 5), "#7fae38", 4),
  svg.rotateLayer(kit.AVOCADO, 20),
  svg.drawSpeckles("#d5301e", 3.5, 16, 62),
  svg.scatterPieces([kit.SESAME], 12, 60),
);
const BAGEL_OUTLINE = svg.createEllipse(108) + svg.createEllipse(26);
const BAGEL_TOP = svg.drawSolid(
  BAGEL_OUTLINE,
  "#dc933c",
  12,
  svg.drawStroke(svg.createEllipse(68), "#c4722688", 36),
  svg.arrangeRing([svg.scatterPieces([kit.SESAME], 6, 24)], 10, 68),
  svg.drawHighlight(84, 6),
);
const BAGEL_BASE = svg.groupLayers(
  svg.drawSolid(BAGEL_OUTLINE, "#e6ac5c", 8),
  svg.drawSolid(
    svg.createEllipse(94) + svg.createEllipse(36),
    "#fffaf0",
    4,
    svg.drawTube(svg.createArc(66, 20, 320), "#fffaf0", 14),
  ),
  svg.arrangeRing([kit.drawHerbs(20)], 7, 66),
);
const CORN_FLAKE = svg.drawSolid(
  svg.createBlob(28, 22, 0.26, 10),
  "#f4b53e",
  3,
  svg.drawMottling("#dc8a22", 10, 4, 18),
);
const CREPE_FOLD = svg.drawSolid(
  "M0 116L-78 -70Q0 -124 78 -70Z",
  "#f9dc96",
  6,
  svg.positionLayer(svg.drawGradient("#e8ac52", 66, 96), 0, -20),
  svg.drawMottling("#cf843088", 16, 26, 60, 90),
);
const CREPE = svg.stackLayers([svg.rotateLayer(CREPE_FOLD, -5), CREPE_FOLD], -14);
const CROISSANT_SEGMENT = svg.drawSolid(
  "M-46 -70Q0 -96 46 -70Q50 10 22 66Q0 78 -22 66Q-50 10 -46 -70Z",
  "#eba946",
  8,
  svg.drawGradient("#c46a1e", 44, 80),
  svg.drawStripes("#fbd98a77", 2.5, 4, 17),
);
const CROISSANT = svg.groupLayers(
  svg.positionLayer(CROISSANT_SEGMENT, -146, 78, -74, 0.42),
  svg.positionLayer(CROISSANT_SEGMENT, 146, 78, 74, 0.42),
  svg.positionLayer(CROISSANT_SEGMENT, -122, 42, -52, 0.66),
  svg.positionLayer(CROISSANT_SEGMENT, 122, 42, 52, 0.66),
  svg.positionLayer(CROISSANT_SEGMENT, -70, 8, -26, 0.92),
  svg.positionLayer(CROISSANT_SEGMENT, 70, 8, 26, 0.92),
  svg.scaleLayer(CROISSANT_SEGMENT, 1.14),
);
const FRENCH_TOAST = svg.groupLayers(kit.drawBreadSlice("#e8a032"), svg.drawMottling("#a8561a", 26, 12, 62));
const MUFFIN = svg.groupLayers(
  svg.arrangeRing([svg.drawSolid(svg.createRectangle(18, 26, 5), "#f6e4cc", 2)], 28, 82),
  svg.drawSolid(
    svg.createBlob(84, 84, 0.05, 18),
    "#dc9a44",
    11,
    svg.drawGradient("#f9d888", 74),
    svg.drawMottling("#6b4a8c", 15, 6, 62),
    svg.scatterPieces([kit.BLUEBERRY], 6, 58),
    svg.drawSpeckles("#fff6dc", 3, 20, 66),
  ),
);
const PANCAKE = svg.drawSolid(
  svg.createBlob(150, 142, 0.02, 16),
  "#f7d488",
  8,
  svg.drawFill(svg.createBlob(134, 126, 0.03, 16), "#e39c3e"),
  svg.drawGradient("#cf7c28", 126),
);
const WAFFLE = svg.drawSolid(
  svg.createRectangle(204, 204, 30),
  "#f0b856",
  9,
  svg.arrangeGrid(svg.drawRecess(svg.createRectangle(33, 33, 6), "#d4862a", 5), 4, 4, 46),
);
const SMOOTHIE_GLASS = svg.groupLayers(
  svg.drawSolid(svg.createEllipse(160), "#f4f6fa", 20),
  svg.scaleLayer(kit.drawLiquid("#e2588c"), 0.72),
  kit.drawSwirl("#f08db2", 14),
  svg.drawHighlight(152, 6),
);

export const BREAKFAST_RECIPES: Recipes = {
  "avocado-toast": [
    kit.drawPlate("pink"),
    svg.positionLayer(AVOCADO_TOAST, -86, -30, -14, 1.08),
    svg.positionLayer(AVOCADO_TOAST, 90, 26, 12, 1.08),
    svg.positionLayer(svg.scatterPieces([kit.TOMATO_HALF], 3, 36), -62, 140),
    svg.positionLayer(kit.LEMON_WEDGE, 70, -142, 20),
  ],
  bagel: [
    kit.drawGlazedPlate("blue"),
    svg.positionLayer(BAGEL_BASE, -78, -44, 0, 1.1),
    svg.positionLayer(BAGEL_TOP, 82, 52, 0, 1.1),
  ],
  "beans-on-toast": [
    kit.drawPlate("teal"),
    svg.positionLayer(kit.TOAST, 0, 0, -12, 1.7),
    kit.drawSauce("#dd5c22", 112),
    svg.scatterPieces([kit.drawBean("#f08c42")], 62, 98),
    kit.drawHerbs(60),
    kit.FORK,
  ],
  cereal: [
    kit.drawBowl("blue"),
    kit.drawLiquid("#fffcf4"),
    svg.scatterPieces([CORN_FLAKE], 62, 164),
    svg.scatterPieces([kit.STRAWBERRY], 4, 118),
    kit.SPOON,
  ],
  crepes: [
    kit.drawGlazedPlate("purple"),
    svg.positionLayer(CREPE, -84, 8, -44, 1.15),
    svg.positionLayer(CREPE, 84, 8, 44, 1.15),
    svg.positionLayer(CREPE, 0, -36, 0, 1.2),
    svg.positionLayer(kit.drawDrizzle("#5e2f1a"), 0, -62, 70, 0.75),
    svg.drawSpeckles("#ffffff", 2.6, 80, 170, 120),
    svg.positionLayer(kit.BERRIES, -34, 116, 0, 1.15),
    svg.positionLayer(kit.CREAM_DOLLOP, 48, 122),
    kit.FORK,
  ],
  croissant: [
    kit.drawPlate("blue"),
    svg.positionLayer(CROISSANT, -8, -48, -12, 1.1),
    svg.positionLayer(JAM_DIP, 26, 126),
  ],
  "french-toast": [
    kit.drawPlate("teal"),
    svg.positionLayer(FRENCH_TOAST, -62, -34, -22, 1.25),
    svg.positionLayer(FRENCH_TOAST, 56, 30, 14, 1.25),
    svg.positionLayer(kit.drawSauce(SYRUP_COLOR, 62), 54, 32),
    svg.positionLayer(kit.BERRIES, 54, 22),
    svg.positionLayer(kit.BERRIES, -96, 120),
    svg.drawSpeckles("#ffffff", 2.6, 110, 150),
    kit.FORK,
  ],
  "fruit-salad": [
    kit.drawBowl("teal"),
    kit.drawLiquid("#fbc866"),
    svg.scatterPieces(
      [kit.KIWI, kit.ORANGE_SEGMENT, kit.STRAWBERRY, kit.BANANA].map(fruit => svg.scaleLayer(fruit, 1.2)),
      42,
      168,
    ),
    svg.scatterPieces([kit.BLUEBERRY], 14, 160),
    svg.scaleLayer(kit.BASIL, 0.8),
    kit.SPOON,
  ],
  granola: [
    kit.drawBowl("green"),
    kit.drawLiquid("#fffaf0"),
    svg.scatterPieces([kit.GRANOLA], 96, 172),
    svg.scatterPieces([kit.ALMOND, kit.BLUEBERRY], 22, 156),
    kit.SPOON,
  ],
  muffins: [kit.drawPlate("purple"), svg.arrangeRing([svg.scaleLayer(MUFFIN, 1.04)], 3, 108)],
  oatmeal: [
    kit.drawBowl("orange"),
    kit.drawPorridge("#e9cf9f"),
    kit.drawSwirl("#e29c2c", 8),
    svg.positionLayer(svg.arrangeRow([svg.scaleLayer(kit.BANANA, 1.3)], 5, 16, 46), -96, 6),
    svg.positionLayer(svg.scatterPieces([kit.BLUEBERRY], 15, 46, 66), 98, -40),
    svg.positionLayer(svg.scatterPieces([kit.ALMOND], 6, 44), 52, 112),
    kit.SPOON,
  ],
  pancakes: [
    kit.drawPlate("blue"),
    svg.stackLayers([PANCAKE, PANCAKE, PANCAKE], 26),
    svg.positionLayer(svg.drawSolid(svg.createBlob(92, 84, 0.2, 14), SYRUP_COLOR, 3, svg.drawHighlight(62, 6)), 0, -20),
    svg.positionLayer(kit.BUTTER, -4, -30, 20, 1.25),
    svg.positionLayer(kit.BERRIES, -128, 104),
    svg.positionLayer(svg.scatterPieces([kit.BLUEBERRY], 4, 30), 160, 70),
    kit.FORK,
  ],
  smoothie: [
    kit.drawPlate("yellow"),
    SMOOTHIE_GLASS,
    svg.drawTube("M50 -40L218 -158", "#2fa79a", 22),
    svg.positionLayer(kit.BERRIES, -34, 24, 0, 1.2),
    svg.positionLayer(kit.BASIL, 30, 52, 0, 0.8),
    svg.positionLayer(svg.arrangeRow([kit.BANANA], 3, 30, -26), 146, 140),
    svg.positionLayer(kit.STRAWBERRY, -186, 84, 30, 1.2),
  ],
  toast: [
    kit.drawPlate("green"),
    svg.positionLayer(kit.BUTTERED_TOAST, -80, -36, -16, 1.15),
    svg.positionLayer(
      svg.groupLayers(kit.TOAST, kit.drawSauce("#cc2440", 62, 68), svg.drawSpeckles("#f58a8a", 3, 18, 50)),
      80,
      40,
      12,
      1.15,
    ),
  ],
  waffles: [
    kit.drawPlate("pink"),
    svg.positionLayer(WAFFLE, -56, -44, -14, 1.08),
    svg.positionLayer(WAFFLE, 56, 42, 16, 1.08),
    svg.positionLayer(kit.CREAM_DOLLOP, 52, 36),
    svg.positionLayer(kit.BERRIES, -108, 116),
    svg.positionLayer(kit.BERRIES, 122, -104),
    kit.FORK,
  ],
  "yogurt-bowl": [
    kit.drawBowl("purple"),
    kit.drawLiquid("#fffcf6"),
    svg.positionLayer(kit.drawSwirl("#f3b232", 9), -76, -20, 0, 0.85),
    svg.positionLayer(svg.scatterPieces([kit.GRANOLA], 30, 44, 128), 120, 0),
    svg.positionLayer(svg.arrangeRow([svg.scaleLayer(kit.STRAWBERRY, 1.25)], 6, -4, 56), 48, 0),
    svg.positionLayer(svg.scatterPieces([kit.BLUEBERRY], 13, 62, 40), -62, 116),
    kit.SPOON,
  ],
};
