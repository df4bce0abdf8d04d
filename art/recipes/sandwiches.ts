import * as svg from "../drawing";
import * as kit from "../kit";
import type { Recipes } from "./recipe";

function arrangeSandwich(half: svg.Layer): svg.Layer {
  return svg.groupLayers(svg.positionLayer(half, -30, -84, -14), svg.positionLayer(half, 26, 62, 8));
}

function arrangeWrap(half: svg.Layer): svg.Layer {
  return svg.groupLayers(svg.positionLayer(half, -74, -4, -10, 1.08), svg.positionLayer(half, 78, 10, 14, 1.08));
}

const LETTUCE_COLOR = "#6fbb3a";
const TOMATO_COLOR = "#e5402a";
const CHEESE_COLOR = "#fdbf2a";
const BURGER = svg.stackLayers(
  [
    kit.drawBun(122),
    svg.drawSolid(svg.createBlob(126, 116, 0.04, 30), "#63321c", 6),
    svg.drawSolid(svg.createBlob(132, 118, 0.1, 7), CHEESE_COLOR, 3),
    svg.drawSolid(svg.createEllipse(118, 110), TOMATO_COLOR, 4),
    svg.drawSolid(svg.createBlob(134, 116, 0.08, 44), LETTUCE_COLOR, 4),
    kit.drawBun(122, svg.scatterPieces([svg.scaleLayer(kit.SESAME, 1.4)], 36, 94)),
  ],
  17,
);
const HOT_DOG = svg.groupLayers(
  svg.arrangeRow(
    [svg.drawSolid(svg.createRectangle(316, 76, 38), "#ebb05a", 9, svg.drawGradient("#d4842e", 150, 30))],
    2,
    0,
    62,
  ),
  svg.drawTube("M-160 4Q0 -8 160 4", "#c24a2a", 52),
  svg.drawTube("M-140 0Q-122 -26 -105 0T-70 0T-35 0T0 0T35 0T70 0T105 0T140 0", "#fdcb1e", 10),
);
const TACO = svg.groupLayers(
  kit.drawFlatbread("M-112 44C-124 -112 124 -112 112 44Z", "#e8b64e", 100),
  svg.positionLayer(
    svg.groupLayers(
      svg.scatterPieces([kit.MINCE], 44, 92, 38),
      svg.scatterPieces(
        [svg.drawTube("M-16 2Q0 -8 16 2", LETTUCE_COLOR, 10), kit.TOMATO_DICE, kit.CHEDDAR],
        26,
        90,
        36,
      ),
    ),
    0,
    -20,
  ),
  kit.drawFlatbread("M-116 48C-104 -44 104 -44 116 48Q0 66 -116 48Z", "#f9cf66", 100),
);
const QUESADILLA_WEDGE = svg.stackLayers(
  [
    kit.drawFlatbread(svg.createTriangle(190, 160), "#efcf92", 90),
    svg.groupLayers(
      svg.drawSolid(svg.createTriangle(190, 160, 6, 9), CHEESE_COLOR, 3),
      svg.positionLayer(
        svg.arrangeRow([kit.TOMATO_DICE, kit.SCALLION, svg.scaleLayer(kit.CHICKEN_PIECE, 0.5)], 7, 23),
        0,
        74,
      ),
    ),
    kit.drawFlatbread(svg.createTriangle(190, 160), "#f1c877", 90),
  ],
  13,
);
const TORTILLA_CHIP = svg.drawSolid(svg.createTriangle(96, 88), "#f7c24a", 4, svg.drawSpeckles("#c9862a", 2.6, 12, 34));
const GYRO = svg.groupLayers(
  kit.drawFlatbread("M-128 -70C-140 -220 140 -220 128 -70L40 180H-40Z", "#efcf92", 180),
  svg.positionLayer(
    svg.groupLayers(
      svg.scatterPieces([svg.scaleLayer(kit.LETTUCE, 0.7)], 7, 74, 46),
      svg.scatterPieces([kit.BEEF_STRIP, kit.BEEF_STRIP, kit.TOMATO_HALF], 18, 74, 52),
      svg.scatterPieces([kit.RED_ONION], 2, 70, 30),
      svg.scaleLayer(kit.CREAM_DOLLOP, 0.75),
    ),
    0,
    -84,
  ),
  kit.drawFlatbread("M-130 -78Q-30 -40 84 50L40 180H-40Z", "#f4d9a0", 150),
  kit.drawFlatbread("M130 -78Q30 -40 -84 50L-40 180H40Z", "#f4d9a0", 150),
  svg.drawSolid("M-92 50L86 74L44 194H-44Z", "#fffaf3", 5, svg.drawStripes("#5f9bc4", 9, 9, 30, 98)),
);

export const SANDWICH_RECIPES: Recipes = {
  "breakfast-burrito": [
    kit.drawGlazedPlate("orange"),
    arrangeWrap(kit.drawWrapHalf([kit.EGG_CURD, kit.TOMATO_DICE, kit.EGG_CURD, kit.SCALLION])),
  ],
  "chicken-quesadilla": [
    kit.drawGlazedPlate("teal"),
    svg.rotateLayer(svg.arrangeRing([svg.rotateLayer(QUESADILLA_WEDGE, 180)], 5, 112), 12),
    kit.SALSA_DIP,
  ],
  "club-sandwich": [
    kit.drawPlate("teal"),
    arrangeSandwich(
      svg.groupLayers(
        kit.drawSandwichHalf("#e2a04a", ["#b5452e", TOMATO_COLOR, "#f7dc9e", "#efb4a4", LETTUCE_COLOR]),
        svg.drawTube("M0 -14L22 -62", "#b98844", 6),
        svg.positionLayer(kit.OLIVE, 6, -28),
      ),
    ),
  ],
  "grilled-cheese-sandwich": [
    kit.drawPlate("blue"),
    arrangeSandwich(
      kit.drawSandwichHalf("#dc8c2a", ["#f9a51c", CHEESE_COLOR], svg.drawStripes("#8a451899", 9, 8, 34, 40)),
    ),
    svg.positionLayer(kit.KETCHUP_DIP, 138, -84, 0, 0.9),
  ],
  gyro: [kit.drawGlazedPlate("blue"), svg.rotateLayer(GYRO, 28)],
  hamburger: [
    kit.drawPlate("yellow"),
    svg.positionLayer(kit.FRIES, 132, 52, 10),
    svg.positionLayer(kit.KETCHUP_DIP, 126, -100, 0, 0.8),
    svg.positionLayer(BURGER, -50, -2, 0, 1.08),
  ],
  "hot-dog": [
    kit.drawPlate("blue"),
    svg.positionLayer(kit.FRIES, 62, 116, 50),
    svg.positionLayer(HOT_DOG, -12, -36, -24, 1.08),
  ],
  nachos: [
    kit.drawGlazedPlate("purple"),
    svg.scatterPieces([TORTILLA_CHIP], 40, 160),
    kit.drawSauce("#fba81e", 92),
    svg.scatterPieces([kit.BLACK_BEAN, kit.TOMATO_DICE, kit.JALAPENO, kit.TOMATO_DICE], 38, 136),
    kit.CREAM_DOLLOP,
    kit.CILANTRO,
  ],
  "peanut-butter-sandwich": [
    kit.drawGlazedPlate("purple"),
    arrangeSandwich(kit.drawSandwichHalf("#fdf0d0", ["#c9822e", "#a81c48"])),
  ],
  pizza: [
    kit.drawBoard("green"),
    kit.drawFlatbread(svg.createBlob(212, 212, 0.012, 24), "#efbc68", 224),
    svg.drawRecess(svg.createEllipse(178), kit.TOMATO_SAUCE_COLOR, 5, svg.drawMottling("#f08a34", 30, 20, 170)),
    svg.scatterPieces([kit.MELTED_CHEESE], 13, 146),
    svg.scatterPieces([kit.BASIL_LEAF, kit.TOMATO_HALF], 12, 146),
    svg.arrangeRing([svg.drawStroke("M0 0V-208", "#6e2c1288", 3.5)], 6, 0),
  ],
  sandwich: [
    kit.drawGlazedPlate("orange"),
    arrangeSandwich(kit.drawSandwichHalf("#f3dba6", [CHEESE_COLOR, "#efa89c", TOMATO_COLOR, LETTUCE_COLOR])),
  ],
  tacos: [
    kit.drawGlazedPlate("blue"),
    svg.rotateLayer(svg.arrangeRow([svg.scaleLayer(TACO, 1.2)], 3, 14, 108), -18),
    svg.positionLayer(kit.LIME_WEDGE, -160, 76, 60),
    svg.positionLayer(kit.LIME_WEDGE, 158, -84, -120),
  ],
  wrap: [
    kit.drawGlazedPlate("green"),
    arrangeWrap(
      kit.drawWrapHalf([
        svg.scaleLayer(kit.LETTUCE, 0.5),
        kit.CHICKEN_PIECE,
        kit.TOMATO_HALF,
        svg.scaleLayer(kit.LETTUCE, 0.45),
      ]),
    ),
  ],
};
