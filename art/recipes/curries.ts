import * as svg from "../drawing";
import * as kit from "../kit";
import type { Recipes } from "./recipe";

/** Fills a bowl with sauce and `pieces`, with a portion of rice on the left. */
function drawCurryWithRice(color: string, pieces: svg.Layer[], count: number): svg.Layer {
  return svg.groupLayers(
    kit.drawLiquid(color),
    svg.positionLayer(svg.scatterPieces(pieces, count, 106, 158), 62, 30, 26),
    svg.positionLayer(kit.RICE, -88, -44),
  );
}

/** A small bowl of `contents` beside a naan, sized for a plate. */
function drawCurryWithNaan(...contents: svg.Layer[]): svg.Layer {
  const bowl = svg.groupLayers(svg.drawSolid(svg.createEllipse(226), "#c9803e", 16), ...contents);
  return svg.groupLayers(svg.positionLayer(kit.NAAN, -120, -14, 12, 1.08), svg.positionLayer(bowl, 60, 14, 0, 0.74));
}

const SAMBAR = kit.drawRamekin("#d9731e", svg.scatterPieces([kit.CARROT_DICE, kit.PEA, kit.TOMATO_DICE], 6, 32));
const MINT_CHUTNEY = kit.drawRamekin("#5da23a", svg.drawSpeckles("#2f6d2c", 3, 16, 38));
const DOSA = svg.drawSolid(
  "M-226 -44L222 -60Q238 0 222 60L-226 44Q-236 0 -226 -44Z",
  "#ebb458",
  11,
  svg.drawGradient("#bd6a1e", 190, 46),
  svg.drawStripes("#fbe2a066", 4, 20, 22, 8),
  svg.positionLayer(svg.drawRecess(svg.createEllipse(13, 52), "#9c5a1e", 4), 214, 0),
);
const IDLI = svg.drawSolid(svg.createBlob(74, 74, 0.02), "#fdf8ea", 10, svg.drawSpeckles("#e2d6b8", 3, 36, 64));
const SAMOSA = svg.drawSolid(
  svg.createTriangle(176, 160, 3, 4),
  "#e5a344",
  11,
  svg.positionLayer(svg.drawGradient("#f7cf78", 60), 0, 20),
  svg.drawSpeckles("#b96e24", 3.5, 36, 80),
  svg.drawStroke("M0 -66Q10 10 0 26L-66 70M0 26L66 70", "#b96e2499", 4),
);
const PARATHA = svg.groupLayers(
  kit.drawFlatbread(svg.createBlob(134, 134, 0.03), "#efbf62", 130),
  svg.scaleLayer(kit.drawSwirl("#e5ac4e", 4), 1.2),
);

export const CURRY_RECIPES: Recipes = {
  "butter-chicken": [
    kit.drawBowl("teal"),
    drawCurryWithRice("#e8661f", [kit.drawChunk("#f7a452", 60)], 11),
    svg.positionLayer(kit.CREAM_SWIRL, 66, 36, 0, 0.7),
    svg.positionLayer(svg.scatterPieces([kit.CILANTRO], 4, 90), 60, 30),
    kit.SPOON,
  ],
  "chana-masala": [
    kit.drawBowl("blue"),
    drawCurryWithRice("#b9521c", [kit.CHICKPEA], 74),
    svg.positionLayer(svg.scatterPieces([kit.RED_ONION, kit.CILANTRO], 5, 70), 66, 36),
    kit.SPOON,
  ],
  chapati: [
    kit.drawGlazedPlate("teal"),
    svg.positionLayer(svg.arrangeRow([kit.TORTILLA], 3, 26, 22), -32, -26, 0, 1.08),
    svg.positionLayer(SAMBAR, 122, 106, 0, 1.3),
  ],
  "chicken-curry": [
    kit.drawBowl("purple"),
    drawCurryWithRice("#cf7a18", [kit.drawChunk("#f3bc62", 60)], 12),
    svg.positionLayer(svg.scatterPieces([kit.CILANTRO, kit.CHILI_RING], 8, 96), 62, 30),
    kit.SPOON,
  ],
  curry: [
    kit.drawBowl("pink"),
    drawCurryWithRice("#e59a1c", [kit.POTATO, kit.CARROT, kit.BROCCOLI, kit.RED_PEPPER], 20),
    svg.positionLayer(svg.scatterPieces([kit.PEA], 12, 100), 66, 36),
    kit.SPOON,
  ],
  dal: [
    kit.drawBowl("green"),
    drawCurryWithRice("#efb424", [svg.drawSolid(svg.createEllipse(9, 7), "#fad25a", 2)], 100),
    svg.positionLayer(
      svg.groupLayers(
        kit.drawSauce("#d9661a", 48),
        svg.drawSpeckles("#4d2a14", 3, 26, 60),
        svg.scatterPieces([kit.DRIED_CHILI, kit.CILANTRO], 5, 56),
      ),
      72,
      44,
    ),
    kit.SPOON,
  ],
  "dal-makhani": [
    kit.drawPlate("yellow"),
    drawCurryWithNaan(
      kit.drawLiquid("#8a3d1c"),
      svg.scatterPieces([svg.scaleLayer(kit.BLACK_BEAN, 0.7), kit.KIDNEY_BEAN], 80, 182),
      svg.scaleLayer(kit.CREAM_SWIRL, 1.35),
      kit.BUTTER,
      svg.positionLayer(kit.CILANTRO, 60, -60, 0, 1.8),
    ),
  ],
  dosa: [
    kit.drawGlazedPlate("green"),
    svg.positionLayer(DOSA, -4, -44, -14),
    svg.positionLayer(SAMBAR, -78, 112),
    svg.positionLayer(kit.YOGURT_DIP, 44, 122, 0, 0.9),
    svg.positionLayer(MINT_CHUTNEY, 140, 62, 0, 0.8),
  ],
  idli: [
    kit.drawGlazedPlate("green"),
    svg.positionLayer(svg.arrangeRing([IDLI], 3, 78), -48, -14, -24),
    svg.positionLayer(SAMBAR, 128, -70, 0, 1.1),
    svg.positionLayer(MINT_CHUTNEY, 102, 112),
    svg.positionLayer(kit.CILANTRO, -48, -14),
  ],
  "japanese-curry-rice": [
    kit.drawBowl("blue"),
    drawCurryWithRice("#86481a", [kit.BEEF_CHUNK, kit.drawChunk("#e2b25a", 52), kit.drawChunk("#ee7c1e", 42)], 13),
    svg.positionLayer(kit.drawShreds("#d92c34", 30), -128, 52),
    svg.positionLayer(svg.drawSpeckles("#2c2420", 3.4, 16, 40), -88, -48),
    kit.SPOON,
  ],
  "mapo-tofu": [
    kit.drawBowl("green"),
    drawCurryWithRice("#bd2f14", [kit.MINCE, kit.drawCube("#fbdcae", 44)], 40),
    svg.positionLayer(svg.scatterPieces([kit.SCALLION, kit.MINCE], 24, 90, 120), 70, 30),
    kit.CHOPSTICKS,
  ],
  "palak-paneer": [
    kit.drawPlate("orange"),
    drawCurryWithNaan(
      kit.drawLiquid("#47822a"),
      kit.drawHerbs(180),
      svg.scaleLayer(kit.CREAM_SWIRL, 1.2),
      svg.scatterPieces([svg.scaleLayer(kit.TOFU, 1.4)], 9, 150),
    ),
  ],
  "paneer-butter-masala": [
    kit.drawPlate("purple"),
    drawCurryWithNaan(
      kit.drawLiquid("#e55c1c"),
      svg.scatterPieces([kit.drawCube("#fbcf8e", 60)], 10, 152),
      kit.CREAM_SWIRL,
      svg.scatterPieces([svg.scaleLayer(kit.CILANTRO, 1.4)], 4, 130),
    ),
  ],
  paratha: [
    kit.drawGlazedPlate("purple"),
    svg.positionLayer(svg.arrangeRow([PARATHA], 2, 56, 36), -24, -28, 0, 1.08),
    svg.positionLayer(kit.BUTTER, 4, -12, 20),
    svg.positionLayer(kit.YOGURT_DIP, 112, 116, 0, 1.15),
  ],
  "pav-bhaji": [
    kit.drawPlate("teal"),
    svg.positionLayer(
      svg.groupLayers(
        kit.drawSauce("#c9461a", 128),
        svg.scatterPieces([kit.PEA, kit.TOMATO_DICE, kit.CARROT_DICE], 30, 106),
        kit.BUTTER,
        kit.drawHerbs(100),
      ),
      -62,
      14,
    ),
    svg.positionLayer(svg.arrangeRow([kit.drawBun(72)], 2, 24, 122), 116, -30),
    svg.positionLayer(kit.LEMON_WEDGE, 66, 150, -20),
    svg.positionLayer(svg.scatterPieces([kit.RED_ONION], 3, 24), -10, -150),
  ],
  samosa: [
    kit.drawPlate("pink"),
    svg.positionLayer(SAMOSA, -92, -56, -20),
    svg.positionLayer(SAMOSA, 70, -84, 30),
    svg.positionLayer(SAMOSA, -42, 84, 8),
    svg.positionLayer(MINT_CHUTNEY, 116, 78, 0, 1.1),
  ],
  "thai-green-curry": [
    kit.drawBowl("orange"),
    drawCurryWithRice(
      "#b5c45a",
      [kit.CHICKEN_PIECE, svg.scaleLayer(kit.EGGPLANT, 0.8), kit.CHICKEN_PIECE, kit.RED_PEPPER],
      15,
    ),
    svg.positionLayer(kit.BASIL, 66, 36),
    svg.positionLayer(svg.scatterPieces([kit.CHILI_RING], 4, 100), 62, 30),
    kit.SPOON,
  ],
};
