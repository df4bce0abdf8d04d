import * as svg from "../drawing";
import * as kit from "../kit";
import type { Recipes } from "./recipe";

const SALMON_FILLET = kit.drawGrilledCut(
  svg.createBlock(140, 280, 4, 4),
  "#f37a42",
  svg.arrangeRow([svg.drawStroke("M-70 16Q0 -30 70 16", "#ffd2b0", 4)], 10, 0, 28),
);

export const SEAFOOD_RECIPES: Recipes = {
  "fish-and-chips": [
    kit.drawPlate("blue"),
    svg.positionLayer(kit.FRIES, 78, 76, 20, 1.3),
    svg.positionLayer(kit.drawBreading(svg.createBlob(178, 70, 0.08, 40), "#e29c36", 172, 68), -24, -58, -24),
    svg.positionLayer(kit.drawRamekin("#5da230", kit.PEAS), -94, 110),
    svg.positionLayer(kit.LEMON_WEDGE, 152, -40, -70),
    kit.FORK,
  ],
  "grilled-fish": [
    kit.drawPlate("teal"),
    svg.positionLayer(kit.SIDE_SALAD, 52, 124),
    svg.positionLayer(kit.drawWholeFish("#bd9254", svg.drawStripes("#4d2a1499", 9, 6, 42, 20)), 0, -8, -22, 1.1),
    svg.positionLayer(svg.arrangeRow([kit.LEMON_WEDGE], 2, 74, -30), -52, -134, -6),
    kit.drawHerbs(130, 60),
    kit.FORK,
  ],
  "grilled-salmon": [
    kit.drawPlate("green"),
    svg.positionLayer(kit.ASPARAGUS, 66, -36, 14),
    svg.positionLayer(svg.scatterPieces([kit.ROAST_POTATO], 5, 42), 108, 112),
    svg.positionLayer(SALMON_FILLET, -66, -4, 14),
    svg.positionLayer(kit.LEMON_WEDGE, -50, 40, -20, 1.1),
    kit.drawHerbs(150),
    kit.FORK,
  ],
  shrimp: [
    kit.drawSkillet("blue"),
    kit.drawSauce("#f3cf62", 204),
    svg.arrangeRing([svg.scaleLayer(kit.SHRIMP, 1.35)], 7, 132),
    svg.arrangeRing([svg.scaleLayer(kit.SHRIMP, 1.2)], 2, 44),
    kit.drawHerbs(176),
    svg.scatterPieces([kit.CHILI_RING, kit.PEANUT], 10, 170),
  ],
  "shrimp-and-grits": [
    kit.drawBowl("teal"),
    kit.drawPorridge("#f9e2a0"),
    kit.drawSauce("#c9702a", 116),
    svg.arrangeRing([svg.scaleLayer(kit.SHRIMP, 1.25)], 5, 76),
    svg.scatterPieces([kit.BACON_BIT, kit.SCALLION, kit.SCALLION], 20, 130),
    kit.SPOON,
  ],
  "steamed-fish": [
    kit.drawPlate("pink"),
    kit.drawBroth("#c48238"),
    svg.positionLayer(kit.drawWholeFish("#a8b8c2"), 0, 0, -22, 1.1),
    svg.positionLayer(
      svg.scatterPieces(
        ["#4fa238", "#f3d682", "#8cc84a", "#e02a1c"].map(color => svg.drawTube("M-30 4Q0 -10 30 2", color, 6)),
        26,
        70,
        26,
      ),
      14,
      -6,
      -22,
    ),
    svg.scatterPieces([kit.CILANTRO], 5, 150),
    kit.CHOPSTICKS,
  ],
};
