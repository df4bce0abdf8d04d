import * as svg from "../drawing";
import * as kit from "../kit";
import type { Recipes } from "./recipe";

const EGG_BENEDICT = svg.groupLayers(
  kit.drawBun(92),
  svg.drawSolid(svg.createBlob(84, 84, 0.12, 18), "#e88f88", 4),
  svg.drawSolid(svg.createBlob(68), "#fffcf4", 8),
  kit.drawSauce("#fdd043", 58),
  svg.drawSpeckles("#d5451e", 2.6, 16, 38),
  kit.drawHerbs(36),
);
const OMELETTE = svg.drawSolid(
  "M-178 44C-170 -140 170 -140 178 44Q0 84 -178 44Z",
  "#fbd24e",
  11,
  svg.drawGradient("#fee68a", 150, 80),
  svg.drawMottling("#e59e2c", 24, 18, 150, 70),
);

export const EGG_RECIPES: Recipes = {
  "boiled-eggs": [
    kit.drawGlazedPlate("teal"),
    svg.positionLayer(kit.TOAST, 84, -62, 18),
    svg.positionLayer(svg.arrangeRing([svg.scaleLayer(kit.BOILED_EGG, 1.35)], 4, 84), -40, 30, 30),
    svg.positionLayer(kit.drawBlackPepper(110), -40, 30),
    svg.positionLayer(kit.CILANTRO, -40, 30),
    kit.FORK,
  ],
  "croque-madame": [
    kit.drawPlate("blue"),
    svg.positionLayer(
      svg.groupLayers(
        svg.positionLayer(kit.TOAST, 0, 16, 0, 1.45),
        svg.drawSolid(svg.createBlock(256, 250, 9, 7), "#e88f88", 3),
        svg.positionLayer(kit.TOAST, 0, -8, 0, 1.38),
        kit.drawGratin(206, 220),
        svg.scaleLayer(kit.FRIED_EGG, 1.1),
      ),
      -34,
      -6,
      -12,
    ),
    svg.positionLayer(kit.SIDE_SALAD, 142, 74),
    kit.FORK,
  ],
  "eggs-benedict": [
    kit.drawPlate("teal"),
    svg.positionLayer(kit.SIDE_SALAD, 52, -122),
    svg.positionLayer(EGG_BENEDICT, -92, -12, 0, 1.1),
    svg.positionLayer(EGG_BENEDICT, 84, 62, 0, 1.1),
    kit.FORK,
  ],
  "fried-eggs": [
    kit.drawSkillet("yellow"),
    svg.positionLayer(kit.FRIED_EGG, -70, -46, 0, 1.4),
    svg.positionLayer(kit.FRIED_EGG, 72, 52, 80, 1.4),
    svg.positionLayer(svg.scatterPieces([kit.TOMATO_HALF], 3, 36), 100, -112),
    svg.positionLayer(svg.scatterPieces([kit.TOMATO_HALF], 2, 32), -96, 122),
    kit.drawHerbs(160),
  ],
  frittata: [
    kit.drawSkillet("green"),
    svg.drawSolid(
      svg.createBlob(204, 204, 0.015, 30),
      "#e8a63a",
      6,
      svg.drawFill(svg.createBlob(188, 188, 0.03, 24), "#fbd75c"),
      svg.drawMottling("#e8a034", 34, 18, 180),
    ),
    svg.scatterPieces([kit.TOMATO_HALF, kit.BASIL_LEAF, kit.FETA, svg.scaleLayer(kit.RED_PEPPER, 0.7)], 30, 164),
    svg.arrangeRing([svg.drawStroke("M0 0V-200", "#a8621caa", 4)], 6, 0),
  ],
  "huevos-rancheros": [
    kit.drawPlate("teal"),
    svg.scaleLayer(kit.TORTILLA, 1.45),
    kit.drawSauce(kit.TOMATO_SAUCE_COLOR, 148),
    svg.scatterPieces([kit.BLACK_BEAN], 44, 146),
    svg.positionLayer(kit.FRIED_EGG, -62, -44),
    svg.positionLayer(kit.FRIED_EGG, 70, 12),
    svg.positionLayer(kit.AVOCADO, -42, 112, 70, 0.9),
    svg.scatterPieces([kit.CILANTRO, kit.JALAPENO], 7, 160),
    kit.FORK,
  ],
  omelette: [
    kit.drawPlate("blue"),
    svg.positionLayer(
      svg.groupLayers(
        svg.positionLayer(svg.arrangeRow([kit.MUSHROOM, kit.TOMATO_DICE, kit.BASIL_LEAF], 10, 31), 0, 62),
        OMELETTE,
        svg.positionLayer(kit.drawHerbs(120, 44), 0, -12),
      ),
      -10,
      -36,
      -18,
      1.05,
    ),
    svg.positionLayer(kit.SIDE_SALAD, 56, 128),
    kit.FORK,
  ],
  omurice: [
    kit.drawPlate("green"),
    svg.rotateLayer(
      svg.groupLayers(
        svg.arrangeRow([kit.drawGrains("#ee8240", 104)], 2, 110),
        svg.positionLayer(
          svg.drawSolid(
            "M-190 0C-130 -136 130 -136 190 0C130 104 -130 104 -190 0Z",
            "#fdd348",
            13,
            svg.drawGradient("#fee88e", 150, 76),
          ),
          0,
          -12,
        ),
        svg.positionLayer(kit.drawDrizzle("#d5301e"), 0, -14, 0, 1.5),
      ),
      -20,
    ),
    svg.positionLayer(kit.BROCCOLI, 62, 146),
    svg.positionLayer(kit.CHERRY_TOMATO, 122, 122),
    kit.SPOON,
  ],
  "scrambled-eggs": [
    kit.drawPlate("purple"),
    svg.positionLayer(kit.TOAST, 88, -66, 22),
    svg.positionLayer(
      svg.groupLayers(
        kit.drawSauce("#f2bc34", 116),
        svg.scatterPieces([kit.EGG_CURD], 44, 112),
        kit.drawHerbs(100),
        kit.drawBlackPepper(100),
      ),
      -40,
      26,
    ),
    svg.positionLayer(svg.scatterPieces([kit.TOMATO_HALF], 3, 34), 124, 106),
    kit.FORK,
  ],
  shakshuka: [
    kit.drawSkillet("blue"),
    kit.drawLiquid(kit.TOMATO_SAUCE_COLOR),
    svg.scatterPieces([kit.TOMATO_DICE, kit.RED_PEPPER], 34, 170),
    svg.arrangeRing([svg.scaleLayer(kit.POACHED_EGG, 1.1)], 3, 98),
    svg.scatterPieces([kit.CILANTRO, kit.FETA], 14, 180),
    kit.drawBlackPepper(150),
  ],
  "steamed-egg": [
    kit.drawBowl("teal"),
    kit.drawLiquid("#a8601e"),
    svg.drawSolid(
      svg.createBlob(192, 192, 0.03, 18),
      "#fbdb72",
      5,
      svg.drawGradient("#feeaa0", 170),
      svg.drawStripes("#a8601e", 4, 4, 74, 30),
      svg.drawStripes("#a8601e", 4, 4, 74, 120),
    ),
    svg.scatterPieces([kit.SCALLION, kit.SCALLION, kit.SCALLION, kit.CHILI_RING], 18, 64),
    kit.SPOON,
  ],
};
