import * as svg from "../drawing";

const FUR = "#97a3b2";
const DARK_FUR = "#647184";
const LIGHT_FUR = "#fbf7f0";
const INK = "#111315";

// The right half of the head. Shapes cross the axis by 1 px so that mirroring leaves no seam.
const HALF_HEAD = [
  svg.drawFill("M22 -88Q58 -142 94 -152Q106 -152 109 -138Q118 -92 100 -40Z", DARK_FUR),
  svg.drawFill("M52 -86Q70 -118 90 -127Q99 -96 90 -62Z", "#f9c7ae"),
  svg.drawFill("M-1 -98C60 -98 102 -66 112 -18L142 22L122 26L138 58L110 58Q70 122 -1 124Z", FUR),
  svg.drawFill("M-1 -98Q24 -98 44 -91Q18 -56 13 10H-1Z", DARK_FUR),
  svg.drawFill("M-1 6Q18 4 28 20C52 30 84 4 104 20L122 26L138 58L110 58L112 80L86 82Q50 128 -1 130Z", LIGHT_FUR),
  svg.positionLayer(svg.drawFill(svg.createEllipse(17, 8), LIGHT_FUR), 52, -52, 8),
  svg.positionLayer(svg.drawFill(svg.createEllipse(20, 21), "#f7b23c"), 52, -14),
  svg.positionLayer(svg.drawFill(svg.createEllipse(15.5, 17.5), INK), 51, -15),
  svg.drawFill("M-1 72Q20 84 38 74Q30 112 -1 112Z", INK),
  svg.drawFill("M-1 91Q14 88 19 97Q18 119 -1 119Z", "#f47c7c"),
  svg.drawStroke("M0 52V68Q26 90 52 62", INK, 7),
  svg.drawFill("M-1 22Q28 22 27 36Q22 54 -1 58Z", INK),
];
const EYE_HIGHLIGHTS = svg.positionLayer(
  svg.arrangeRow([svg.drawFill(svg.createEllipse(5.5), "#ffffff")], 2, 102),
  -5,
  -22,
);
const SHOULDERS = svg.drawFill("M-80 80Q-124 140 -128 200H128Q124 140 80 80Z", DARK_FUR);
const BANDANA = svg.drawFill("M-92 88H92L102 116Q56 160 0 184Q-56 160 -102 116Z", "#f2662b");
const BACKGROUND = svg.createEllipse(192);

export const COACH_AVATAR = svg.clipLayers(
  BACKGROUND,
  svg.drawFill(BACKGROUND, "#0f766e"),
  svg.drawGradient("#5fd0c0", 230),
  SHOULDERS,
  BANDANA,
  ...HALF_HEAD.map(svg.mirrorLayer),
  EYE_HIGHLIGHTS,
);
