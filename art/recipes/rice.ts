import * as svg from "../drawing";
import * as kit from "../kit";
import type { Recipes } from "./recipe";

/** A heap of `pieces` in sauce beside a portion of rice, sized for a plate. */
function drawStirFry(sauceColor: string, pieces: svg.Layer[], count: number): svg.Layer {
  const heap = svg.groupLayers(
    kit.drawSauce(sauceColor, 124, 152),
    svg.scatterPieces(pieces, count, 100, 130),
    svg.scatterPieces([kit.SESAME, kit.SESAME, kit.SCALLION], 22, 90, 120),
  );
  return svg.groupLayers(svg.positionLayer(kit.RICE, -92, -52), svg.positionLayer(heap, 58, 30, 24));
}

const BIBIMBAP_TOPPINGS = [
  kit.drawShreds("#f7861f", 62),
  kit.drawShreds("#3a8a34", 62),
  svg.scatterPieces([kit.BEEF_STRIP], 10, 36),
  kit.drawShreds("#f9eeb8", 62),
  kit.drawShreds("#d93a1e", 62),
  svg.scatterPieces([kit.CUCUMBER], 6, 36),
  svg.scatterPieces([kit.MUSHROOM], 8, 38),
];
const NIGIRI = svg.groupLayers(
  svg.drawSolid(svg.createBlob(40, 70, 0.07, 26), "#fdf8ec", 6),
  svg.drawSolid(svg.createBlock(62, 136, 2, 3), "#f9793e", 5, svg.drawStripes("#ffd6b8", 3.5, 8, 19, 58)),
);
const MAKI = svg.drawSolid(
  svg.createEllipse(43),
  "#1f3226",
  6,
  svg.drawFill(svg.createEllipse(36), "#fdf8ec"),
  svg.drawSpeckles("#e2d8c0", 4, 26, 33),
  svg.positionLayer(kit.drawCube("#f9693a", 22), -6, -4),
  svg.positionLayer(kit.drawCube("#8cc03e", 16), 10, 8),
);

export const RICE_RECIPES: Recipes = {
  "beef-and-pepper-stir-fry": [
    kit.drawGlazedPlate("blue"),
    drawStirFry("#6e3618", [kit.BEEF_STRIP, kit.GREEN_PEPPER, kit.BEEF_STRIP, kit.RED_PEPPER], 40),
    kit.CHOPSTICKS,
  ],
  "beef-rice-bowl": [
    kit.drawBowl("purple"),
    kit.BOWL_OF_RICE,
    kit.drawSauce("#8a4a22", 140),
    svg.scatterPieces([kit.BEEF_STRIP, kit.BEEF_STRIP, kit.BEEF_STRIP, kit.COOKED_ONION], 56, 134),
    svg.positionLayer(kit.drawShreds("#e8364a", 38), 14, -10),
    svg.scatterPieces([kit.SCALLION], 14, 124),
    kit.CHOPSTICKS,
  ],
  bibimbap: [
    kit.drawBowl("orange"),
    kit.BOWL_OF_RICE,
    svg.arrangeRing(BIBIMBAP_TOPPINGS, 7, 134),
    kit.FRIED_EGG,
    svg.scatterPieces([kit.SESAME], 30, 170),
    kit.CHOPSTICKS,
  ],
  biryani: [
    kit.drawGlazedPlate("teal"),
    kit.drawGrains("#f3bc48", 184),
    svg.scatterPieces(
      ["#e8761c", "#fff8e4"].map(color => svg.drawFill(svg.createEllipse(11, 4), color)),
      110,
      172,
    ),
    svg.positionLayer(kit.drawDrumstick("#b9531e", svg.drawMottling("#6e2c12", 14, 9, 56)), 14, 0, -50, 0.95),
    svg.positionLayer(kit.BOILED_EGG, -70, 96, 30),
    svg.scatterPieces([kit.CILANTRO, svg.scaleLayer(kit.RED_ONION, 0.7)], 8, 164),
    kit.SPOON,
  ],
  couscous: [
    kit.drawGlazedPlate("blue"),
    svg.drawSolid(
      svg.createBlob(186, 186, 0.03, 40),
      "#f3d282",
      9,
      svg.drawSpeckles("#d9ac52", 4, 300, 184),
      svg.drawSpeckles("#fdeebc", 4, 300, 184),
    ),
    kit.drawSauce("#d9731e", 116),
    svg.scatterPieces([kit.CARROT, kit.CUCUMBER, kit.RED_PEPPER, kit.POTATO], 20, 100),
    svg.scatterPieces([kit.CHICKPEA], 18, 140),
    kit.drawHerbs(150),
    kit.CILANTRO,
    kit.SPOON,
  ],
  "fried-rice": [
    kit.drawPlate("teal"),
    kit.drawGrains("#e5b45e", 182),
    svg.scatterPieces(
      [
        kit.PEA,
        kit.CARROT_DICE,
        svg.scaleLayer(kit.EGG_CURD, 0.62),
        kit.SCALLION,
        kit.drawChunk("#cf8a52", 28),
        kit.PEA,
      ],
      64,
      162,
    ),
    kit.SPOON,
  ],
  "hainanese-chicken-rice": [
    kit.drawGlazedPlate("green"),
    svg.positionLayer(kit.RICE, -72, -82, 0, 0.92),
    svg.positionLayer(
      svg.groupLayers(
        kit.drawSauce("#9c5a22", 146, 78),
        svg.arrangeRow(
          [kit.drawCutletStrip(svg.drawSolid(svg.createBlock(34, 134, 2, 3), "#f3cc7c", 4, svg.drawGloss(2, 6, 44)))],
          6,
          42,
        ),
        svg.scatterPieces([kit.CILANTRO], 3, 70, 20),
      ),
      20,
      84,
      -16,
    ),
    svg.positionLayer(svg.arrangeRow([kit.CUCUMBER], 3, 18, 26), 160, -22),
    svg.positionLayer(kit.KETCHUP_DIP, 86, -116, 0, 0.85),
    kit.CHOPSTICKS,
  ],
  "kung-pao-chicken": [
    kit.drawGlazedPlate("yellow"),
    drawStirFry(
      "#8f3414",
      [
        kit.drawChunk("#cf7430", 46),
        kit.DRIED_CHILI,
        kit.drawChunk("#cf7430", 42),
        kit.drawCube("#479e30", 26),
        svg.scaleLayer(kit.PEANUT, 1.3),
        svg.scaleLayer(kit.PEANUT, 1.3),
      ],
      62,
    ),
    kit.CHOPSTICKS,
  ],
  oyakodon: [
    kit.drawBowl("pink"),
    kit.BOWL_OF_RICE,
    kit.drawSauce("#f7c53c", 164),
    svg.scatterPieces([kit.EGG_CURD, kit.COOKED_ONION], 30, 140),
    svg.scatterPieces([kit.drawChunk("#dca05a", 52)], 10, 128),
    svg.scatterPieces([kit.CILANTRO, kit.NORI_STRIP], 7, 40),
    kit.CHOPSTICKS,
  ],
  paella: [
    kit.drawSkillet("orange"),
    kit.drawGrains("#f5b122", 206),
    svg.scatterPieces([kit.PEA, kit.PEA, kit.TOMATO_DICE], 40, 176),
    svg.arrangeRing([svg.scaleLayer(kit.SHRIMP, 1.2), svg.scaleLayer(kit.MUSSEL, 1.1)], 10, 138),
    svg.rotateLayer(kit.LEMON_WEDGE, -50),
  ],
  pilaf: [
    kit.drawGlazedPlate("purple"),
    kit.drawGrains("#ecc67c", 182),
    svg.scatterPieces(
      [svg.drawTube("M-20 0H20", "#f7861f", 10), kit.ALMOND, svg.scaleLayer(kit.KIDNEY_BEAN, 0.6)],
      40,
      160,
    ),
    kit.drawHerbs(130),
    svg.scaleLayer(kit.CILANTRO, 1.4),
    kit.SPOON,
  ],
  "rice-and-beans": [
    kit.drawGlazedPlate("orange"),
    svg.positionLayer(kit.RICE, -76, -40, 0, 1.1),
    svg.positionLayer(
      svg.groupLayers(
        kit.drawSauce("#5a3028", 106, 134),
        svg.scatterPieces([kit.BLACK_BEAN, kit.KIDNEY_BEAN], 80, 90, 118),
        svg.scaleLayer(kit.CILANTRO, 1.4),
      ),
      80,
      12,
      14,
    ),
    svg.positionLayer(kit.AVOCADO, -58, 124, 100, 0.95),
    kit.FORK,
  ],
  risotto: [
    kit.drawGlazedPlate("green"),
    kit.drawSauce("#efd9a0", 184),
    kit.drawGrains("#f3dfaa", 164),
    svg.scatterPieces([svg.scaleLayer(kit.MUSHROOM, 1.2)], 10, 128),
    svg.scatterPieces([kit.PARMESAN], 12, 90),
    kit.drawHerbs(140),
    kit.FORK,
  ],
  sushi: [
    kit.drawBoard("blue"),
    svg.positionLayer(svg.arrangeRow([NIGIRI], 4, 88), -8, -72, -8),
    svg.positionLayer(svg.arrangeRow([MAKI], 3, 90), -56, 66, -8),
    svg.positionLayer(kit.SOY_DIP, 146, 74, 0, 0.92),
    svg.positionLayer(kit.drawPuree("#9cc44a", 26), 48, 152),
    svg.positionLayer(svg.scatterPieces([kit.drawChunk("#f9bcb0", 36)], 5, 22), -30, 158),
  ],
  "sweet-and-sour-pork": [
    kit.drawGlazedPlate("teal"),
    drawStirFry(
      "#d63c16",
      [
        kit.drawChunk("#dd5c1e", 54),
        kit.drawCube("#fdd63e", 36),
        kit.drawChunk("#dd5c1e", 50),
        kit.drawCube("#479e30", 32),
      ],
      30,
    ),
    kit.CHOPSTICKS,
  ],
  "thai-basil-pork": [
    kit.drawGlazedPlate("purple"),
    drawStirFry("#7a421e", [kit.drawChunk("#a8683a", 24), kit.MINCE], 130),
    svg.positionLayer(svg.scatterPieces([kit.BASIL_LEAF, kit.CHILI_RING], 13, 90, 116), 64, 36),
    svg.positionLayer(kit.FRIED_EGG, -92, -60),
    kit.SPOON,
  ],
  "vegetable-stir-fry": [
    kit.drawGlazedPlate("orange"),
    drawStirFry(
      "#96561e",
      [kit.BROCCOLI, kit.RED_PEPPER, kit.CARROT, kit.drawCube("#efc478", 38), kit.BROCCOLI, kit.YELLOW_PEPPER],
      36,
    ),
    kit.CHOPSTICKS,
  ],
};
