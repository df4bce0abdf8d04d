import * as svg from "../drawing";
import * as kit from "../kit";
import type { Recipes } from "./recipe";

function drawStuffedPepper(color: string): svg.Layer {
  return svg.groupLayers(
    svg.arrangeRing([svg.drawSolid(svg.createEllipse(62, 54), color, 8, svg.drawHighlight(44, 5))], 4, 38),
    svg.drawRecess(svg.createEllipse(70), svg.darkenColor(color, 0.25), 5),
    kit.drawGrains("#e8a55a", 62),
    svg.scatterPieces([kit.MINCE, kit.CHEDDAR], 18, 48),
    kit.drawHerbs(44),
  );
}

const BAKED_POTATO = svg.groupLayers(
  svg.drawSolid(svg.createBlob(176, 122, 0.04), "#ab6c34", 13, svg.drawSpeckles("#74421c", 4, 70, 170, 120)),
  svg.drawSolid(
    svg.createBlob(138, 76, 0.12, 24),
    "#fbe8a8",
    4,
    svg.scatterPieces([kit.drawChunk("#fdeeb8", 36)], 22, 120, 60),
  ),
  svg.scatterPieces([kit.CHEDDAR], 34, 100, 50),
  svg.scaleLayer(kit.CREAM_DOLLOP, 1.15),
  svg.scatterPieces([kit.SCALLION], 12, 96, 48),
);
const FALAFEL = kit.drawBreading(svg.createBlob(46, 46, 0.06, 18), "#96581f", 42);
const EGGPLANT_LAYER = svg.arrangeGrid(svg.drawSolid(svg.createEllipse(46), "#5a2a5e", 4), 3, 2, 76);
const MEAT_LAYER = svg.drawSolid(
  svg.createBlock(232, 172, 6, 9),
  "#a8421e",
  3,
  svg.drawSpeckles("#6e2c16", 7, 110, 150, 120),
);
const BECHAMEL_LAYER = svg.drawSolid(svg.createBlock(232, 176, 3, 7), "#fdf0cc", 4);
const MOUSSAKA = svg.stackLayers(
  [
    EGGPLANT_LAYER,
    MEAT_LAYER,
    EGGPLANT_LAYER,
    BECHAMEL_LAYER,
    svg.groupLayers(kit.drawGratin(228, 172), svg.arrangeRow([kit.EGGPLANT], 2, 40, 10), kit.drawHerbs(90, 64)),
  ],
  20,
);
const RATATOUILLE_SLICES = [svg.scaleLayer(kit.EGGPLANT, 1.15), kit.TOMATO_SLICE, svg.scaleLayer(kit.CUCUMBER, 1.3)];

export const VEGETABLE_RECIPES: Recipes = {
  "baked-potato": [
    kit.drawPlate("green"),
    svg.positionLayer(kit.SIDE_SALAD, 78, 122),
    svg.positionLayer(BAKED_POTATO, -10, -24, -22),
    kit.FORK,
  ],
  falafel: [
    kit.drawPlate("blue"),
    svg.scaleLayer(svg.scatterPieces(kit.SALAD_LEAVES, 14, 140), 0.95),
    svg.positionLayer(svg.scatterPieces([kit.CUCUMBER, kit.TOMATO_HALF], 8, 44, 70), 128, -40),
    svg.positionLayer(
      svg.groupLayers(svg.arrangeRing([FALAFEL], 6, 90), FALAFEL, svg.scatterPieces([kit.SESAME], 30, 120)),
      -44,
      -10,
    ),
    svg.positionLayer(kit.YOGURT_DIP, 104, 112),
    kit.FORK,
  ],
  moussaka: [
    kit.drawPlate("blue"),
    svg.positionLayer(kit.SIDE_SALAD, 136, 70),
    svg.positionLayer(MOUSSAKA, -34, -8, 12),
    kit.FORK,
  ],
  ratatouille: [
    kit.drawSkillet("purple"),
    kit.drawLiquid(kit.TOMATO_SAUCE_COLOR),
    svg.arrangeRing(RATATOUILLE_SLICES, 33, 152),
    svg.arrangeRing(RATATOUILLE_SLICES, 15, 70),
    kit.drawHerbs(170),
    kit.BASIL,
  ],
  "roasted-vegetables": [
    kit.drawBakingDish("orange"),
    kit.drawCasserole("#a8662e", svg.scatterPieces([kit.ROAST_POTATO, kit.ROAST_CARROT], 40, 250, 180)),
    svg.scatterPieces(
      [svg.scaleLayer(kit.BROCCOLI, 1.2), kit.RED_PEPPER, kit.CHERRY_TOMATO, kit.RED_ONION],
      22,
      190,
      128,
    ),
    svg.scatterPieces([kit.ROSEMARY], 2, 130, 60),
  ],
  "stuffed-peppers": [
    kit.drawPlate("purple"),
    svg.arrangeRing(["#e2321e", "#fbb81c", "#479e30"].map(drawStuffedPepper), 3, 108),
    kit.FORK,
  ],
};
