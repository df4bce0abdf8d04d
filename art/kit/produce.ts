import * as svg from "../drawing";
import { drawChunk, drawCube } from "./staples";
import { drawRamekin } from "./tableware";

function drawSlice(skinColor: string, fleshColor: string, radius: number, ...details: svg.Layer[]): svg.Layer {
  return svg.drawSolid(
    svg.createEllipse(radius),
    skinColor,
    3,
    svg.drawFill(svg.createEllipse(radius - 4.5), fleshColor),
    ...details,
  );
}

export function drawBean(color: string): svg.Layer {
  return svg.drawSolid(
    "M-17 0C-17 -16 17 -16 17 0C17 12 7 10 0 8C-7 10 -17 12 -17 0Z",
    color,
    3,
    svg.drawHighlight(7, 2.5),
  );
}

function drawSphere(color: string, radius: number): svg.Layer {
  return svg.drawSolid(svg.createEllipse(radius), color, radius / 4, svg.drawHighlight(radius * 0.55, radius * 0.22));
}

function drawPepperStrip(color: string): svg.Layer {
  return svg.drawTube("M-34 10Q-28 -6 0 -6T34 4", color, 15);
}

export function drawLettuce(color: string): svg.Layer {
  const veins = svg.drawStroke(
    "M0 54V-38M0 28L22 6M0 28L-22 6M0 0L18 -20M0 0L-18 -20",
    svg.lightenColor(color, 0.6),
    3.5,
  );
  return svg.drawSolid(
    svg.createBlob(44, 60, 0.15, 26),
    color,
    4,
    svg.drawGradient(svg.lightenColor(color, 0.35), 32, 52),
    veins,
  );
}

/** A heap of thinly cut vegetables. */
export function drawShreds(color: string, radius: number): svg.Layer {
  const shred = svg.drawTube("M-26 4Q0 -8 26 2", color, 8);
  return svg.groupLayers(
    svg.drawFill(svg.createBlob(radius * 0.9), svg.darkenColor(color, 0.2)),
    svg.scatterPieces([shred], Math.round(radius ** 2 / 70), radius - 12),
  );
}

const TOMATO_PULP = svg.groupLayers(
  svg.drawFill(svg.createBlob(12, 10), "#c92a1a"),
  svg.drawSpeckles("#fbcf6a", 3, 3, 7),
);
export const TOMATO_SLICE = drawSlice("#e0321f", "#f4593c", 42, svg.arrangeRing([TOMATO_PULP], 5, 22));
export const TOMATO_HALF = svg.scaleLayer(TOMATO_SLICE, 0.58);
export const CHERRY_TOMATO = drawSphere("#e83a24", 22);
export const TOMATO_DICE = drawCube("#e8432b", 19);
export const CUCUMBER = drawSlice(
  "#35803a",
  "#dcefb0",
  32,
  svg.drawGradient("#b5db82", 22),
  svg.arrangeRing([svg.drawFill(svg.createEllipse(2, 5), "#f8fce4")], 7, 12),
);
export const EGGPLANT = drawSlice(
  "#4d2456",
  "#ecd294",
  38,
  svg.arrangeRing([svg.drawFill(svg.createEllipse(2), "#a67a3c")], 8, 16),
);
export const RADISH = drawSlice("#dd3562", "#fff6f4", 22);
export const BEET = drawSlice(
  "#741238",
  "#9c1c4c",
  38,
  svg.drawStroke(svg.createEllipse(22) + svg.createEllipse(10), "#c4457299", 4),
);
export const CARROT = drawSlice("#f07a1a", "#f78d26", 22, svg.drawFill(svg.createEllipse(9), "#fbb04e"));
export const CARROT_DICE = drawCube("#f7861f", 17);
export const ROAST_CARROT = svg.drawSolid(
  "M-14 -62Q0 -72 14 -62Q14 10 3 68H-3Q-14 10 -14 -62Z",
  "#f5831f",
  4,
  svg.drawStripes("#c4561266", 2.5, 6, 20, 80),
);
export const PEA = drawSphere("#6fb936", 10);
export const PEAS = svg.scatterPieces([PEA], 36, 52);
export const CORN = drawCube("#fdd035", 15);
export const CHICKPEA = drawSphere("#e9b463", 15);
export const OLIVE = drawSphere("#47293f", 16);
export const BLACK_BEAN = drawBean("#3d262b");
export const KIDNEY_BEAN = drawBean("#8a2420");
export const RED_PEPPER = drawPepperStrip("#e5341f");
export const GREEN_PEPPER = drawPepperStrip("#479e30");
export const YELLOW_PEPPER = drawPepperStrip("#fbc222");
export const RED_ONION = svg.groupLayers(
  svg.drawTube(svg.createArc(28, 0, 250), "#a23d86", 8),
  svg.drawStroke(svg.createArc(25, 0, 250), "#f6e2f0", 3),
);
export const COOKED_ONION = svg.drawTube("M-28 10Q0 -20 28 10", "#ebc27a", 9);
export const LETTUCE = drawLettuce("#7cc242");
export const SALAD_LEAVES = [LETTUCE, drawLettuce("#479c38"), drawLettuce("#a6d252")];
export const SIDE_SALAD = svg.groupLayers(
  svg.scaleLayer(svg.scatterPieces(SALAD_LEAVES, 7, 58), 0.75),
  svg.scatterPieces([TOMATO_HALF], 3, 40),
);
export const COLESLAW = svg.groupLayers(
  drawShreds("#dcebaa", 70),
  svg.scatterPieces(
    ["#f78d26", "#a23d86"].map(color => svg.drawTube("M-18 2Q0 -6 18 2", color, 6)),
    12,
    52,
  ),
);
export const BROCCOLI = svg.groupLayers(
  svg.drawTube("M0 0V34", "#9ccb5c", 17),
  svg.scatterPieces(
    [svg.drawSolid(svg.createBlob(17, 17, 0.16), "#3d8f34", 3, svg.drawSpeckles("#72b94c", 3, 6, 12))],
    6,
    25,
    16,
  ),
);
export const MUSHROOM = svg.drawSolid(
  "M-30 6C-34 -34 34 -34 30 6Q20 12 10 6L12 28H-12L-10 6Q-20 12 -30 6Z",
  "#96633c",
  3,
  svg.drawFill("M-24 2C-24 -24 24 -24 24 2Q12 -8 7 2L9 28H-9L-7 2Q-12 -8 -24 2Z", "#ecd5ae"),
);
const ASPARAGUS_SPEAR = svg.groupLayers(
  svg.drawTube("M0 110Q5 0 0 -90", "#6fae3a", 16),
  svg.positionLayer(svg.arrangeRow([svg.drawSolid(svg.createBlob(10, 15), "#4b8c34", 2)], 3, 0, 12), 0, -96),
);
export const ASPARAGUS = svg.arrangeRow([ASPARAGUS_SPEAR, svg.positionLayer(ASPARAGUS_SPEAR, 0, -12, 3)], 4, 20);
export const GREEN_BEANS = svg.arrangeRow(
  [-9, 7, -2].map(degrees => svg.rotateLayer(svg.drawTube("M0 -58Q10 0 0 58", "#54a238", 14), degrees)),
  7,
  13,
  3,
);
export const POTATO = drawChunk("#f7db8a", 52);
export const ROAST_POTATO = svg.drawSolid(
  "M-44 -12C-38 42 38 42 44 -12Q0 -26 -44 -12Z",
  "#c4762a",
  4,
  svg.drawFill("M-42 -14C-32 24 32 24 42 -14Q0 -30 -42 -14Z", "#fbd56e"),
  svg.positionLayer(svg.drawGradient("#eda63c", 30, 12), 0, -10),
);
export const ROAST_POTATOES = svg.scatterPieces([ROAST_POTATO], 7, 56);
const FRY = svg.drawSolid(svg.createBlock(112, 19, 1, 5), "#f9cb52", 4, svg.drawMottling("#e2952c", 18, 3, 55, 4));
export const FRIES = svg.groupLayers(
  svg.scatterPieces([FRY], 12, 44),
  svg.arrangeRow([svg.rotateLayer(FRY, 70), svg.rotateLayer(FRY, 96)], 4, 22),
);
const AVOCADO_SLICE = svg.drawSolid(
  "M0 -62C44 -40 44 40 0 62C12 24 12 -24 0 -62Z",
  "#8cbf3c",
  3,
  svg.drawGradient("#f3f5a8", 44, 84),
);
export const AVOCADO = svg.positionLayer(svg.arrangeRow([AVOCADO_SLICE], 5, -19), -16, 0);
export const SALSA_DIP = drawRamekin(
  "#cf3a20",
  svg.scatterPieces([TOMATO_DICE], 9, 36),
  svg.drawSpeckles("#3f8d2c", 5, 8, 36),
);

export const STRAWBERRY = svg.drawSolid(
  "M0 32C-22 22 -36 -10 -22 -24Q0 -34 22 -24C36 -10 22 22 0 32Z",
  "#e82c3a",
  4,
  svg.drawGradient("#ffc4b8", 19, 27),
  svg.arrangeRing([svg.drawStroke("M0 -3V4", "#ffd9d0", 2)], 9, 16),
);
export const BLUEBERRY = svg.groupLayers(
  drawSphere("#46509c", 14),
  svg.positionLayer(svg.drawFill(svg.createBlob(5, 5, 0.4), "#262a5c"), 2, 2),
);
export const BANANA = drawSlice(
  "#f3d984",
  "#fdf0bc",
  30,
  svg.drawGradient("#ecd088", 16),
  svg.arrangeRing([svg.drawFill(svg.createEllipse(1.6, 3), "#9a7442")], 6, 8),
);
export const KIWI = drawSlice(
  "#6da02a",
  "#8ec73a",
  40,
  svg.drawGradient("#f4f8c4", 22),
  svg.arrangeRing([svg.drawFill(svg.createEllipse(1.7, 3.4), "#2c2a18")], 14, 19),
);
export const ORANGE_SEGMENT = svg.drawSolid(
  "M-40 -8C-34 36 34 36 40 -8Q0 -18 -40 -8Z",
  "#fb9a1e",
  4,
  svg.drawStroke("M0 -6V16M-8 -6L-20 10M8 -6L20 10", "#fec76a", 2.5),
);
export const BERRIES = svg.scatterPieces([STRAWBERRY, BLUEBERRY, BLUEBERRY], 8, 46);
