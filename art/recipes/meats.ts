import * as svg from "../drawing";
import * as kit from "../kit";
import type { Recipes } from "./recipe";

/** Positions a main item on the left of a plate and two side dishes on the right. */
function arrangeMainCourse(main: svg.Layer, upperSide: svg.Layer, lowerSide: svg.Layer): svg.Layer {
  return svg.groupLayers(
    svg.positionLayer(upperSide, 98, -84),
    svg.positionLayer(lowerSide, 104, 82),
    svg.positionLayer(main, -66, 4, 10),
  );
}

const GRAVY_COLOR = "#6e3416";
const STEAK_OUTLINE = "M-10 -146C70 -156 100 -90 84 -30S104 90 50 134S-90 130 -92 40S-90 -136 -10 -146Z";
const RIB = svg.groupLayers(
  svg.drawTube("M0 -104V104", "#f3e2c2", 17),
  svg.drawSolid(
    svg.createBlock(54, 180, 3, 4),
    "#8f2f16",
    7,
    svg.drawGradient("#c2542a", 22, 76),
    svg.drawMottling("#42160c", 14, 6, 20, 80),
    svg.drawGloss(3, 10, 66),
  ),
);
const WING = svg.scaleLayer(
  kit.drawDrumstick("#d9531a", svg.drawMottling("#8a2a10", 18, 8, 56), svg.drawGloss(5, 36, 60)),
  0.68,
);
const FRIED_DRUMSTICK = svg.groupLayers(
  kit.drawDrumstick("#d48a2c"),
  svg.positionLayer(
    svg.scatterPieces([kit.drawBreading(svg.createBlob(26, 24, 0.22), "#d9922f", 22)], 3, 8, 26),
    0,
    34,
  ),
  svg.positionLayer(kit.drawBreading(svg.createBlob(60, 68, 0.09, 34), "#d9922f", 56, 66), 0, -30),
);
const TANDOORI_DRUMSTICK = kit.drawDrumstick(
  "#cf3a18",
  svg.drawMottling("#4d1a0e", 16, 12, 56, 76),
  svg.drawStripes("#5e1c0e", 6, 3, 34, 70),
);
const SKEWER = svg.groupLayers(
  svg.drawTube("M-206 0H206", "#d9b070", 8),
  svg.arrangeRow(
    [
      kit.BEEF_CHUNK,
      kit.drawChunk("#e5341f", 46),
      kit.BEEF_CHUNK,
      kit.drawChunk("#479e30", 46),
      kit.BEEF_CHUNK,
      kit.drawChunk("#a8508e", 44),
    ].map(piece => svg.positionLayer(piece, 0, 0, 90, 1.15)),
    7,
    45,
  ),
);
const ROAST_LEG = kit.drawDrumstick("#c46c22", svg.drawGloss(3, 30, 50));
const ROAST_WING = svg.drawSolid(svg.createBlob(30, 62, 0.05), "#b9621e", 8);
const ROAST_CHICKEN = svg.groupLayers(
  svg.positionLayer(ROAST_WING, -98, -66, 12),
  svg.positionLayer(ROAST_WING, 98, -66, -12),
  svg.drawSolid(
    "M0 -140C118 -140 118 30 44 104Q0 126 -44 104C-118 30 -118 -140 0 -140Z",
    "#cc7628",
    14,
    svg.positionLayer(svg.arrangeRow([svg.drawGradient("#f0b255", 48, 92)], 2, 78), 0, -36),
    svg.drawStroke("M0 -112V70", "#a8561a88", 5),
    kit.drawHerbs(60, 90),
  ),
  svg.positionLayer(ROAST_LEG, -72, 66, -28, 0.85),
  svg.positionLayer(ROAST_LEG, 72, 66, 28, 0.85),
);
const MEATLOAF_SLICE = svg.drawSolid(
  svg.createBlock(164, 110, 3, 3),
  "#a56a44",
  7,
  svg.drawSpeckles("#6b3c22", 5, 40, 84, 52),
  svg.drawSpeckles("#d6a26a", 4, 24, 80, 50),
  svg.drawTube("M-84 -42H84", "#c42e18", 28),
);
const PORK_CHOP_OUTLINE =
  "M-84 -104C-30 -176 104 -140 104 -36C104 30 46 44 22 96C0 156 -70 164 -80 112C-60 30 -124 -40 -84 -104Z";
const PORK_CHOP = svg.groupLayers(
  kit.drawGrilledCut(PORK_CHOP_OUTLINE, "#c97c3c", svg.drawStroke(PORK_CHOP_OUTLINE, "#f3cf92", 22)),
  svg.drawTube("M-84 -84C-104 -30 -56 30 -70 120M-86 -50Q-60 -64 -34 -58", "#f7ead0", 18),
  svg.positionLayer(kit.ROSEMARY, 24, -30, 30),
);
const PORK_BELLY_CUBE = svg.stackLayers(
  ["#8a3c1c", "#e8b478", "#ab3f16"].map(color =>
    svg.drawSolid(svg.createBlock(76, 56, 2, 3), color, 4, svg.drawHighlight(20, 4)),
  ),
  11,
);
const BROCCOLI_SIDE = svg.scatterPieces([kit.BROCCOLI], 6, 48);

export const MEAT_RECIPES: Recipes = {
  "baby-back-ribs": [
    kit.drawPlate("yellow"),
    svg.positionLayer(svg.arrangeRow([RIB], 7, 49), -8, -34, -16),
    svg.positionLayer(kit.drawHerbs(130, 60), -8, -34),
    svg.positionLayer(kit.COLESLAW, 56, 140, 0, 0.92),
  ],
  "braised-pork-belly": [
    kit.drawBowl("teal"),
    kit.BOWL_OF_RICE,
    svg.positionLayer(svg.arrangeRow([kit.drawLettuce("#3d9438")], 3, 44), -70, -104, -34),
    svg.positionLayer(
      svg.groupLayers(
        kit.drawSauce(GRAVY_COLOR, 132),
        svg.scatterPieces([PORK_BELLY_CUBE], 8, 104),
        svg.scatterPieces([kit.SCALLION, kit.SESAME], 20, 100),
      ),
      22,
      26,
    ),
    kit.CHOPSTICKS,
  ],
  "chicken-wings": [
    kit.drawPlate("teal"),
    svg.arrangeRing([svg.rotateLayer(WING, 204)], 8, 130),
    kit.YOGURT_DIP,
    svg.arrangeRing([svg.scatterPieces([kit.SESAME, kit.SCALLION], 3, 24)], 8, 120),
  ],
  "fried-chicken": [
    kit.drawGlazedPlate("yellow"),
    svg.arrangeRing([svg.positionLayer(FRIED_DRUMSTICK, 0, 0, 82, 1.14)], 3, 124),
    svg.scaleLayer(kit.COLESLAW, 0.85),
  ],
  "grilled-chicken": [
    kit.drawGlazedPlate("blue"),
    arrangeMainCourse(
      kit.drawGrilledCut("M0 -148C96 -148 100 -10 56 70Q20 150 -16 152C-70 110 -124 -148 0 -148Z", "#e2a458"),
      svg.scaleLayer(kit.RICE, 0.78),
      BROCCOLI_SIDE,
    ),
    kit.FORK,
  ],
  "hamburg-steak": [
    kit.drawPlate("orange"),
    arrangeMainCourse(
      svg.groupLayers(
        kit.drawSauce(GRAVY_COLOR, 114, 144),
        kit.drawGrilledCut(svg.createBlob(94, 124, 0.03, 20), "#864628"),
        kit.drawSauce("#7d2a12", 62, 54),
        kit.drawHerbs(36),
      ),
      kit.ROAST_POTATOES,
      svg.scatterPieces([kit.BROCCOLI, kit.CARROT], 8, 52),
    ),
    kit.FORK,
  ],
  kebab: [
    kit.drawPlate("green"),
    svg.positionLayer(svg.arrangeRow([SKEWER], 3, 0, 80), -8, -22, -26),
    kit.drawHerbs(150),
    svg.positionLayer(kit.YOGURT_DIP, 84, 146, 0, 0.85),
  ],
  meatballs: [
    kit.drawSkillet("teal"),
    kit.drawLiquid(kit.TOMATO_SAUCE_COLOR),
    svg.arrangeRing([svg.scaleLayer(kit.MEATBALL, 1.1)], 8, 134),
    svg.arrangeRing([kit.MEATBALL], 3, 50),
    svg.scatterPieces([kit.PARMESAN], 22, 160),
    svg.scatterPieces([kit.BASIL_LEAF], 4, 140),
  ],
  meatloaf: [
    kit.drawPlate("purple"),
    arrangeMainCourse(
      svg.arrangeRow([svg.rotateLayer(MEATLOAF_SLICE, -26)], 3, 0, 92),
      svg.scaleLayer(kit.MASHED_POTATO, 0.88),
      svg.rotateLayer(kit.GREEN_BEANS, 40),
    ),
    kit.FORK,
  ],
  "pork-chop": [
    kit.drawPlate("teal"),
    arrangeMainCourse(PORK_CHOP, kit.ROAST_POTATOES, svg.rotateLayer(kit.GREEN_BEANS, 50)),
    kit.FORK,
  ],
  "pork-cutlet": [
    kit.drawGlazedPlate("blue"),
    svg.positionLayer(kit.drawShreds("#d6eba4", 88), -72, -92),
    svg.positionLayer(kit.RICE, 88, -88, 0, 0.72),
    svg.positionLayer(
      svg.groupLayers(
        svg.arrangeRow(
          [kit.drawCutletStrip(kit.drawBreading(svg.createBlock(42, 150, 3, 7), "#d68c2c", 24, 76))],
          6,
          52,
        ),
        svg.scaleLayer(kit.drawDrizzle("#54240f"), 1.3),
      ),
      4,
      62,
      -8,
    ),
    svg.positionLayer(kit.LEMON_WEDGE, 40, 172, -10, 0.9),
    kit.CHOPSTICKS,
  ],
  "roast-beef": [
    kit.drawPlate("green"),
    arrangeMainCourse(
      svg.groupLayers(
        kit.drawSauce(GRAVY_COLOR, 108, 152),
        svg.arrangeRow([svg.positionLayer(kit.drawMeatSlice("#5e2f1a", "#cf5c58"), 0, 0, 90, 1.3)], 4, 0, 56),
        svg.rotateLayer(kit.ROSEMARY, 40),
      ),
      kit.ROAST_POTATOES,
      svg.rotateLayer(svg.arrangeRow([kit.ROAST_CARROT], 3, 30), 40),
    ),
    kit.FORK,
  ],
  "roast-chicken": [
    kit.drawPlate("blue"),
    svg.arrangeRing(
      [kit.ROAST_POTATO, kit.CARROT, kit.ROAST_POTATO, svg.positionLayer(kit.ROSEMARY, 0, 0, 70, 0.7)],
      20,
      176,
    ),
    svg.rotateLayer(ROAST_CHICKEN, -24),
  ],
  sausages: [
    kit.drawPlate("yellow"),
    arrangeMainCourse(
      svg.groupLayers(svg.arrangeRow([svg.scaleLayer(kit.SAUSAGE, 1.12)], 3, 64), kit.drawHerbs(70, 100)),
      svg.scaleLayer(kit.MASHED_POTATO, 0.92),
      svg.scaleLayer(kit.PEAS, 1.15),
    ),
    kit.FORK,
  ],
  "shepherds-pie": [
    kit.drawBakingDish("green"),
    kit.drawCasserole(
      GRAVY_COLOR,
      svg.positionLayer(svg.scatterPieces([kit.MINCE, kit.PEA, kit.MINCE, kit.CARROT_DICE], 70, 104), 146, 90),
    ),
    svg.drawSolid(
      "M-180 -154H180Q214 -154 214 -120V6Q84 -6 70 154H-180Q-214 154 -214 120V-120Q-214 -154 -180 -154Z",
      "#f9df9a",
      8,
      svg.drawMottling("#e59c38", 54, 22, 230, 170),
      svg.arrangeRow([svg.drawStroke("M-220 0Q-176 -20 -132 0T-44 0T44 0T132 0T220 0", "#c4762688", 5)], 14, 0, 23),
      kit.drawHerbs(190, 130),
    ),
  ],
  steak: [
    kit.drawPlate("orange"),
    svg.positionLayer(kit.ASPARAGUS, 78, -44, -14),
    svg.positionLayer(kit.ROAST_POTATOES, 104, 104, 0, 0.92),
    svg.positionLayer(
      svg.groupLayers(
        kit.drawGrilledCut(STEAK_OUTLINE, "#86401f"),
        svg.scaleLayer(kit.BUTTER, 0.9),
        kit.drawHerbs(18),
        svg.positionLayer(kit.ROSEMARY, 10, 72, 60),
      ),
      -62,
      4,
      10,
      1.08,
    ),
    kit.FORK,
  ],
  "tandoori-chicken": [
    kit.drawSkillet("yellow"),
    svg.arrangeRing([kit.RED_ONION, kit.CUCUMBER], 16, 172),
    svg.positionLayer(TANDOORI_DRUMSTICK, -104, 0, 4, 1.1),
    svg.positionLayer(TANDOORI_DRUMSTICK, 104, -6, -4, 1.1),
    svg.positionLayer(TANDOORI_DRUMSTICK, 0, 20, 180, 1.1),
    svg.positionLayer(kit.LEMON_WEDGE, 10, 162),
    svg.scatterPieces([kit.CILANTRO], 4, 130),
  ],
};
