import * as svg from "../drawing";
import * as kit from "../kit";
import type { Recipes } from "./recipe";

const SPAGHETTI = kit.drawNoodles("#f7d271", 10, 186);
const GNOCCHI_PIECE = svg.drawSolid(
  svg.createBlock(62, 44, 2),
  "#f9dc96",
  5,
  svg.drawGradient("#eeb050", 26, 18),
  svg.drawStripes("#cf933e99", 3, 4, 11),
);
const RAVIOLI_PIECE = svg.drawSolid(
  svg.createBlock(108, 108, 2.5, 12),
  "#f7d47c",
  4,
  svg.arrangeRing([svg.drawStroke("M0 -12V2", "#d9a648", 2.5)], 28, 48),
  svg.drawSolid(svg.createBlob(36, 36, 0.04), "#fbdf92", 6),
);
const PASTA_SHEET = svg.drawSolid(svg.createBlock(264, 190, 4, 10), "#f7d47c", 4);
const RAGU_LAYER = svg.drawSolid(
  svg.createBlock(262, 190, 7, 9),
  "#b5381a",
  3,
  svg.drawSpeckles("#6e2c16", 7, 120, 160, 130),
);

export const NOODLE_RECIPES: Recipes = {
  gnocchi: [
    kit.drawPlate("green"),
    kit.drawSauce(kit.TOMATO_SAUCE_COLOR, 182),
    svg.scatterPieces([GNOCCHI_PIECE], 25, 144),
    svg.scatterPieces([kit.PARMESAN], 18, 120),
    kit.BASIL,
    kit.FORK,
  ],
  lasagna: [
    kit.drawPlate("teal"),
    kit.drawSauce(kit.TOMATO_SAUCE_COLOR, 188, 168),
    svg.rotateLayer(
      svg.stackLayers(
        [
          PASTA_SHEET,
          RAGU_LAYER,
          PASTA_SHEET,
          RAGU_LAYER,
          PASTA_SHEET,
          RAGU_LAYER,
          svg.groupLayers(kit.drawGratin(256, 184), kit.drawHerbs(100, 70), kit.BASIL),
        ],
        14,
      ),
      -14,
    ),
    kit.FORK,
  ],
  "macaroni-and-cheese": [
    kit.drawBowl("blue"),
    kit.drawLiquid("#efa41e"),
    svg.scatterPieces([kit.drawMacaroni("#fdc93e"), kit.drawMacaroni("#fdd864")], 116, 178),
    svg.drawSpeckles("#bd6a1e", 4, 50, 130),
    kit.drawHerbs(70),
    kit.FORK,
  ],
  "pad-thai": [
    kit.drawPlate("green"),
    kit.drawNoodles("#e8a04a", 14, 176),
    svg.scatterPieces(
      [kit.CHICKEN_PIECE, svg.scaleLayer(kit.EGG_CURD, 0.7), svg.drawTube("M-22 0H22", "#4fa238", 8)],
      18,
      136,
    ),
    svg.positionLayer(svg.scatterPieces([kit.PEANUT], 22, 42), -112, 104),
    svg.positionLayer(kit.drawShreds("#fbf6dc", 48), 112, -108),
    svg.positionLayer(kit.LIME_WEDGE, 122, 116, -40, 1.25),
    svg.scatterPieces([kit.CHILI_RING, kit.CILANTRO], 5, 70),
    kit.CHOPSTICKS,
  ],
  pasta: [
    kit.drawPlate("blue"),
    kit.drawSauce(kit.TOMATO_SAUCE_COLOR, 170),
    svg.scatterPieces([kit.drawPenne("#f7c45e"), kit.drawPenne("#f09a44")], 66, 154),
    svg.scatterPieces([kit.TOMATO_HALF], 5, 130),
    svg.scatterPieces([kit.PARMESAN], 18, 90),
    kit.BASIL,
    kit.FORK,
  ],
  "pasta-bake": [
    kit.drawBakingDish("teal"),
    kit.drawCasserole(kit.TOMATO_SAUCE_COLOR, svg.scatterPieces([kit.drawPenne("#f3ac4c")], 110, 260, 196)),
    svg.scatterPieces([svg.scaleLayer(kit.MELTED_CHEESE, 1.15)], 11, 186, 124),
    kit.drawHerbs(190, 130),
    kit.BASIL,
  ],
  "pesto-pasta": [
    kit.drawPlate("pink"),
    kit.drawNoodles("#b2c452", 11, 184),
    kit.drawHerbs(160),
    kit.drawHerbs(130),
    svg.scatterPieces([kit.TOMATO_HALF], 6, 146),
    svg.scatterPieces([kit.PARMESAN, kit.PEANUT], 20, 110),
    svg.scaleLayer(kit.BASIL, 1.2),
    kit.FORK,
  ],
  ravioli: [
    kit.drawPlate("purple"),
    kit.drawSauce(kit.TOMATO_SAUCE_COLOR, 186),
    svg.arrangeRing([svg.rotateLayer(RAVIOLI_PIECE, 18)], 6, 122),
    RAVIOLI_PIECE,
    kit.drawHerbs(160),
    svg.scaleLayer(kit.BASIL, 0.9),
    kit.FORK,
  ],
  soba: [
    kit.drawSteamer("green"),
    svg.positionLayer(
      svg.groupLayers(kit.drawNoodles("#b39a7c", 8, 164), svg.scatterPieces([kit.NORI_STRIP], 14, 44)),
      -20,
      -14,
    ),
    svg.positionLayer(kit.SOY_DIP, 140, 110, 0, 1.3),
    svg.positionLayer(svg.scatterPieces([kit.SCALLION], 12, 30), -96, 148),
    kit.CHOPSTICKS,
  ],
  "spaghetti-bolognese": [
    kit.drawPlate("green"),
    SPAGHETTI,
    kit.drawSauce("#c4381a", 108),
    svg.scatterPieces([kit.MINCE, kit.MINCE, kit.MINCE, kit.TOMATO_DICE], 56, 90),
    svg.scatterPieces([kit.PARMESAN], 14, 54),
    svg.positionLayer(kit.BASIL, 14, -14),
    kit.FORK,
  ],
  "spaghetti-carbonara": [
    kit.drawGlazedPlate("blue"),
    SPAGHETTI,
    svg.scatterPieces([svg.scaleLayer(kit.BACON_BIT, 1.2), kit.PARMESAN], 38, 150),
    kit.YOLK,
    kit.drawBlackPepper(150),
    kit.drawHerbs(90),
    kit.FORK,
  ],
  "stir-fried-noodles": [
    kit.drawPlate("pink"),
    kit.drawNoodles("#cf8c3a", 10, 184),
    svg.scatterPieces([kit.RED_PEPPER, kit.BROCCOLI, svg.drawTube("M-28 0H28", "#f7861f", 9), kit.MUSHROOM], 18, 148),
    svg.scatterPieces([kit.SCALLION, kit.SESAME], 30, 130),
    kit.CHOPSTICKS,
  ],
};
