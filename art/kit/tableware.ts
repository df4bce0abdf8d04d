import * as svg from "../drawing";

interface Palette {
  table: string;
  cloth: string;
  rim: string;
  well: string;
}

const PALETTES = {
  blue: { table: "#bfdcec", cloth: "#5f9bc4", rim: "#3f78ab", well: "#eef5fa" },
  teal: { table: "#b5e0d6", cloth: "#4aa698", rim: "#23877e", well: "#edf7f3" },
  green: { table: "#d0e2b6", cloth: "#83a862", rim: "#62905a", well: "#f4f7ec" },
  yellow: { table: "#fbe3a2", cloth: "#e8ac38", rim: "#37798a", well: "#f1f6f5" },
  orange: { table: "#fbceae", cloth: "#ec8a55", rim: "#d9673a", well: "#fbf3ec" },
  pink: { table: "#f8cdca", cloth: "#e27f7c", rim: "#cf5f60", well: "#fcf2f1" },
  purple: { table: "#d8d1ee", cloth: "#9486cb", rim: "#5e62a6", well: "#f3f2fb" },
} satisfies Record<string, Palette>;

type PaletteName = keyof typeof PALETTES;

function drawTable(paletteName: PaletteName): svg.Layer {
  const { table, cloth } = PALETTES[paletteName];
  const checks = [0, 90].map(degrees => svg.drawStripes(`${cloth}55`, 24, 8, 48, degrees));
  const napkin = svg.drawSolid(svg.createRectangle(340, 340, 10), "#fffaf3", 3, ...checks);
  return svg.groupLayers(
    svg.drawFill(svg.createRectangle(640, 640, 0), table),
    svg.positionLayer(svg.drawGradient("#ffffff44", 420), 120, -260),
    svg.positionLayer(napkin, -225, -175, -22),
  );
}

export function drawPlate(paletteName: PaletteName): svg.Layer {
  const { rim, well } = PALETTES[paletteName];
  return svg.groupLayers(
    drawTable(paletteName),
    svg.drawSolid(svg.createEllipse(256), rim, 12),
    svg.drawFill(svg.createEllipse(248), svg.lightenColor(well, 0.7)),
    svg.drawRecess(svg.createEllipse(208), well, 6),
  );
}

/** A plate in the rim color, for pale food. */
export function drawGlazedPlate(paletteName: PaletteName): svg.Layer {
  const { rim } = PALETTES[paletteName];
  return svg.groupLayers(
    drawTable(paletteName),
    svg.drawSolid(
      svg.createEllipse(256),
      svg.lightenColor(rim, 0.15),
      12,
      svg.arrangeRing([svg.drawStroke("M0 -7V7", "#ffffff44", 4)], 56, 233),
    ),
    svg.drawRecess(svg.createEllipse(212), rim, 6),
  );
}

export function drawBowl(paletteName: PaletteName): svg.Layer {
  const { rim, well } = PALETTES[paletteName];
  return svg.groupLayers(
    drawTable(paletteName),
    svg.drawSolid(svg.createEllipse(246), rim, 16),
    svg.drawRecess(svg.createEllipse(224), well, 18),
  );
}

export function drawSkillet(paletteName: PaletteName): svg.Layer {
  const handle = svg.drawSolid(svg.createRectangle(260, 62, 28), "#3b3d44", 10);
  return svg.groupLayers(
    drawTable(paletteName),
    svg.positionLayer(handle, 275, 190, 35),
    svg.drawSolid(svg.createEllipse(240), "#44464e", 14),
    svg.drawRecess(svg.createEllipse(222), "#2d2e34", 12),
  );
}

export function drawBakingDish(paletteName: PaletteName): svg.Layer {
  const { rim, well } = PALETTES[paletteName];
  return svg.groupLayers(
    drawTable(paletteName),
    svg.drawSolid(svg.createRectangle(584, 160, 44), rim, 9),
    svg.drawSolid(svg.createRectangle(504, 384, 64), rim, 14),
    svg.drawRecess(svg.createRectangle(468, 348, 48), well, 12),
  );
}

export function drawBoard(paletteName: PaletteName): svg.Layer {
  const grain = [svg.drawStripes("#7a4a2226", 38, 6, 92, 60), svg.drawStripes("#6b3d1a22", 2, 17, 31, 60)];
  return svg.groupLayers(
    drawTable(paletteName),
    svg.positionLayer(svg.drawSolid(svg.createRectangle(220, 84, 36), "#a87446", 9), 255, 178, 35),
    svg.drawSolid(svg.createEllipse(256), "#a87446", 12, ...grain),
    svg.drawStroke(svg.createEllipse(234), "#6b3d1a44", 6),
  );
}

export function drawSteamer(paletteName: PaletteName): svg.Layer {
  return svg.groupLayers(
    drawTable(paletteName),
    svg.drawSolid(svg.createEllipse(248), "#e2b871", 15),
    svg.drawStroke(svg.createEllipse(232), "#b98844", 3),
    svg.arrangeRing([svg.drawTube("M-4 -13V13M4 -13V13", "#a8712f", 6)], 8, 232),
    svg.drawRecess(svg.createEllipse(216), "#cb9b55", 16, svg.drawStripes("#8a5a26", 7, 11, 40, 30)),
  );
}

/** A small bowl of sauce or a side dish. */
export function drawRamekin(color: string, ...toppings: svg.Layer[]): svg.Layer {
  return svg.groupLayers(
    svg.drawSolid(svg.createEllipse(60), "#fdfaf5", 7),
    svg.drawRecess(svg.createEllipse(49), color, 5, ...toppings),
    svg.drawHighlight(35, 4),
  );
}

function positionUtensil(utensil: svg.Layer): svg.Layer {
  return svg.positionLayer(utensil, 252, 166, 34);
}

export const FORK = positionUtensil(
  svg.drawSolid(
    "M-21 -84h7l2 44h5l1 -44h12l1 44h5l2 -44h7q7 74 -15 92l5 220h-22l5 -220q-22 -18 -15 -92Z",
    "#e6eaee",
    4,
  ),
);
export const SPOON = positionUtensil(
  svg.drawSolid(
    "M0 -84C38 -84 40 -14 7 4L12 228H-12L-7 4C-40 -14 -38 -84 0 -84Z",
    "#e6eaee",
    4,
    svg.positionLayer(svg.drawRecess(svg.createEllipse(21, 33), "#d6dce2", 5), 0, -43),
  ),
);
export const CHOPSTICKS = positionUtensil(
  svg.groupLayers(
    svg.positionLayer(svg.drawSolid(svg.createRectangle(60, 20, 10), "#fdfaf5", 4), -4, -40),
    svg.drawTube("M-12 -96L-18 240M4 -96L12 240", "#8a4b2a", 11),
  ),
);
