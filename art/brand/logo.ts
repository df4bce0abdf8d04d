import * as svg from "../drawing";

const ORANGE = "#f2662b";
const TEAL = "#0f766e";
const WHITE = "#ffffff";

/** A plate whose rim is three arcs, one for each meal. The outer radius is 360 px. */
function drawMark(color: string): svg.Layer {
  return svg.groupLayers(
    svg.arrangeRing([svg.drawStroke(svg.createArc(320, -78, 18), color, 80)], 3, 0),
    svg.drawFill(svg.createEllipse(216), color),
  );
}

function drawSprig(color: string): svg.Layer {
  const leaf = svg.drawFill("M0 0C-72 -44 -62 -140 0 -196C62 -140 72 -44 0 0Z", color);
  return svg.groupLayers(svg.positionLayer(leaf, -8, 92, 30, 1.08), svg.positionLayer(leaf, -32, 92, -42, 0.72));
}

const WHITE_LOGO = svg.groupLayers(drawMark(WHITE), drawSprig(TEAL));

export const APP_ICON = svg.groupLayers(
  svg.drawFill(svg.createRectangle(1024, 1024, 0), ORANGE),
  svg.positionLayer(svg.drawGradient("#ff8f4daa", 900), -420, -480),
  svg.positionLayer(svg.drawGradient("#c8440f99", 900), 480, 560),
  WHITE_LOGO,
);
// Android masks all but the central 61% of an adaptive icon.
export const ADAPTIVE_ICON = svg.scaleLayer(WHITE_LOGO, 0.7);
export const SPLASH_ICON = svg.scaleLayer(svg.groupLayers(drawMark(ORANGE), drawSprig(WHITE)), 1.25);
export const NOTIFICATION_ICON = svg.scaleLayer(drawMark(WHITE), 0.12);
