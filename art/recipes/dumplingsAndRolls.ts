import * as svg from "../drawing";
import * as kit from "../kit";
import type { Recipes } from "./recipe";

const DUMPLING = svg.drawSolid(
  svg.createBlob(60, 60, 0.03),
  "#fbf0da",
  9,
  svg.arrangeRing([svg.drawStroke("M0 -6Q16 -22 8 -46", "#d9c098", 3.5)], 10, 0),
  svg.drawSolid(svg.createBlob(10), "#f3e0bc", 3),
);
const GYOZA = svg.drawSolid(
  "M-84 22C-64 -58 64 -58 84 22Q0 50 -84 22Z",
  "#f9e6bc",
  7,
  svg.positionLayer(svg.drawGradient("#c4701e", 78, 28), 0, 22),
  svg.positionLayer(svg.arrangeRow([svg.drawStroke("M-4 -22Q6 -10 2 6", "#d2b07a", 3.5)], 6, 20), 0, -18),
);
const SPRING_ROLL = svg.drawSolid(
  svg.createRectangle(224, 60, 26),
  "#e29a38",
  8,
  svg.drawGradient("#f5c468", 104, 22),
  svg.drawSpeckles("#b5661e", 3, 34, 104, 26),
  svg.drawStripes("#b5661e88", 3, 2, 76, 40),
);
const CABBAGE_ROLL = svg.drawSolid(
  svg.createBlock(112, 236, 3, 2),
  "#b5c964",
  12,
  svg.drawGradient("#ebeeb0", 50, 112),
  svg.drawStroke("M0 116V-110", "#f3f5cc", 6),
  svg.arrangeRow([svg.drawStroke("M-52 -26Q-18 -14 0 18Q18 -14 52 -26", "#f3f5cc", 3.5)], 4, 0, 50),
  svg.drawMottling("#c9923a88", 22, 5, 40, 90),
);
const ENCHILADA = svg.groupLayers(
  kit.drawFlatbread(svg.createRectangle(92, 296, 26), "#f4d9a0", 150),
  svg.drawSolid(svg.createBlock(92, 184, 6, 3), "#de4c20", 8),
);

export const DUMPLING_AND_ROLL_RECIPES: Recipes = {
  "cabbage-rolls": [
    kit.drawBakingDish("purple"),
    kit.drawCasserole(kit.TOMATO_SAUCE_COLOR),
    svg.arrangeRow([svg.positionLayer(CABBAGE_ROLL, 0, 0, 10, 1.14)], 3, 134),
    svg.scaleLayer(kit.drawDrizzle(kit.TOMATO_SAUCE_COLOR), 1.9),
    kit.CREAM_DOLLOP,
    kit.drawHerbs(190, 130),
  ],
  dumplings: [
    kit.drawSteamer("pink"),
    svg.arrangeRing([svg.scaleLayer(kit.LETTUCE, 1.5)], 8, 108),
    svg.arrangeRing([DUMPLING], 6, 130),
    DUMPLING,
    kit.CHOPSTICKS,
  ],
  enchiladas: [
    kit.drawBakingDish("yellow"),
    kit.drawCasserole("#b9321a"),
    svg.arrangeRow([ENCHILADA], 4, 100),
    svg.scatterPieces([kit.CHEDDAR, kit.CHEDDAR, kit.PARMESAN], 80, 190, 62),
    svg.scaleLayer(kit.drawDrizzle("#fffaf0"), 1.5),
    svg.scatterPieces([kit.JALAPENO, kit.CILANTRO], 9, 176, 64),
  ],
  gyoza: [
    kit.drawGlazedPlate("purple"),
    svg.arrangeRing([svg.rotateLayer(GYOZA, -28)], 6, 134),
    kit.SOY_DIP,
    svg.scatterPieces([kit.SCALLION], 12, 170),
    kit.CHOPSTICKS,
  ],
  "spring-rolls": [
    kit.drawPlate("pink"),
    svg.positionLayer(svg.scatterPieces(kit.SALAD_LEAVES, 9, 104), -30, -16),
    svg.positionLayer(svg.arrangeRow([SPRING_ROLL], 4, 6, 62), -34, -18, -24),
    svg.positionLayer(kit.drawRamekin("#e8541e", svg.drawSpeckles("#a81c12", 3.5, 16, 38)), 128, 104),
    kit.CHOPSTICKS,
  ],
};
