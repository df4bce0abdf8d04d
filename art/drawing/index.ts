export { createRange, getCyclicItem } from "./array";
export { darkenColor, lightenColor } from "./color";
export { groupLayers, mirrorLayer, positionLayer, renderDocument, rotateLayer, scaleLayer, type Layer } from "./layer";
export { arrangeGrid, arrangeRing, arrangeRow, scatterPieces, stackLayers } from "./layout";
export {
  createArc,
  createBlob,
  createBlock,
  createEllipse,
  createRectangle,
  createTriangle,
  type Outline,
} from "./outline";
export { clipLayers, drawFill, drawGradient, drawRecess, drawSolid, drawStroke, drawTube } from "./paint";
export { drawGloss, drawHighlight, drawMottling, drawSpeckles, drawStripes } from "./texture";
