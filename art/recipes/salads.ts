import * as svg from "../drawing";
import * as kit from "../kit";
import type { Recipes } from "./recipe";

const SALAD_BASE = svg.groupLayers(
  svg.drawFill(svg.createBlob(184), "#3a7d30"),
  svg.arrangeRing(kit.SALAD_LEAVES, 13, 146),
  svg.scatterPieces(kit.SALAD_LEAVES, 16, 116),
);
const MOZZARELLA = svg.drawSolid(svg.createBlob(54, 54, 0.05), "#fffcf2", 5);
const TUNA = kit.drawChunk("#dcac94", 38);

export const SALAD_RECIPES: Recipes = {
  "beet-salad": [
    kit.drawPlate("yellow"),
    svg.scaleLayer(SALAD_BASE, 0.95),
    svg.scatterPieces([kit.BEET], 14, 130),
    svg.scatterPieces([svg.scaleLayer(kit.FETA, 1.3), svg.scaleLayer(kit.GRANOLA, 0.8)], 20, 138),
    kit.FORK,
  ],
  "caesar-salad": [
    kit.drawBowl("blue"),
    SALAD_BASE,
    svg.positionLayer(kit.drawDrizzle("#fbf0d0"), 0, 0, -30, 1.7),
    svg.scatterPieces([svg.scaleLayer(kit.CROUTON, 1.2), svg.scaleLayer(kit.PARMESAN, 2)], 24, 150),
    kit.drawBlackPepper(150),
    kit.FORK,
  ],
  "caprese-salad": [
    kit.drawGlazedPlate("blue"),
    svg.arrangeRing([svg.scaleLayer(kit.TOMATO_SLICE, 1.4), MOZZARELLA], 14, 126),
    svg.arrangeRing([svg.rotateLayer(kit.BASIL_LEAF, 30)], 7, 128),
    svg.scaleLayer(kit.BASIL, 1.3),
    svg.drawSpeckles("#4d2413", 4, 30, 170),
    kit.FORK,
  ],
  "greek-salad": [
    kit.drawBowl("blue"),
    kit.drawLiquid("#d9c45a"),
    svg.scatterPieces([svg.scaleLayer(kit.CUCUMBER, 1.15), svg.scaleLayer(kit.TOMATO_SLICE, 0.85)], 42, 168),
    svg.scatterPieces([kit.RED_ONION, kit.OLIVE, svg.scaleLayer(kit.FETA, 2)], 24, 152),
    kit.drawHerbs(130),
    kit.FORK,
  ],
  "green-salad": [
    kit.drawBowl("orange"),
    SALAD_BASE,
    svg.scatterPieces([kit.CUCUMBER, kit.RADISH], 13, 150),
    svg.positionLayer(kit.AVOCADO, 10, 0, 30),
    svg.scatterPieces([kit.SESAME], 24, 130),
    kit.FORK,
  ],
  hummus: [
    kit.drawGlazedPlate("teal"),
    svg.positionLayer(svg.arrangeRow([svg.rotateLayer(kit.PITA_WEDGE, 80)], 3, -6, 84), 150, 0),
    svg.positionLayer(
      svg.groupLayers(
        kit.drawPuree("#ebcf98", 152),
        kit.drawSauce("#dcae24", 62),
        svg.scatterPieces([kit.CHICKPEA], 9, 38),
        svg.drawSpeckles("#c9401a", 3.4, 50, 126),
        kit.drawHerbs(110),
      ),
      -46,
      0,
    ),
  ],
  "macaroni-salad": [
    kit.drawBowl("green"),
    kit.drawLiquid("#e8d29c"),
    svg.scatterPieces([kit.drawMacaroni("#fcedc0")], 104, 178),
    svg.scatterPieces([kit.PEA, kit.TOMATO_DICE, kit.CARROT_DICE, kit.drawCube("#a23d86", 14)], 40, 170),
    kit.drawHerbs(120),
    kit.FORK,
  ],
  "potato-salad": [
    kit.drawBowl("purple"),
    SALAD_BASE,
    kit.drawSauce("#e2c680", 158),
    svg.scatterPieces([kit.drawCube("#fdeeb8", 56), kit.drawCube("#f9dc84", 52)], 34, 132),
    svg.positionLayer(kit.BOILED_EGG, 62, -54, 40),
    svg.scatterPieces([kit.SCALLION, kit.drawCube("#a23d86", 14)], 20, 134),
    kit.drawHerbs(130),
    kit.FORK,
  ],
  "salade-nicoise": [
    kit.drawPlate("pink"),
    SALAD_BASE,
    svg.arrangeRing(
      [
        svg.arrangeRow([svg.positionLayer(kit.BOILED_EGG, 0, 0, 30, 0.85)], 3, 44, 12),
        svg.scatterPieces([kit.TOMATO_HALF], 5, 38),
        kit.GREEN_BEANS,
        svg.scatterPieces([kit.POTATO], 4, 34),
        svg.scatterPieces([kit.OLIVE], 7, 36),
      ],
      5,
      122,
    ),
    svg.scatterPieces([TUNA], 10, 44),
    kit.FORK,
  ],
};
