import { groupLayers, positionLayer, type Layer } from "../drawing";
import { RECIPES } from "../recipes";

const CROP_RADIUS = 250;
const PLATE_SCALE = 0.62;
const DISTANCE_FROM_CENTER = 190;

function drawCroppedDish(dishId: string, index: number): Layer {
  const picture = groupLayers(...(RECIPES[dishId] ?? []));
  const croppedPicture: Layer = {
    renderSvg(context) {
      const id = context.createElementId();
      const clipPath = `<clipPath id="${id}"><circle r="${CROP_RADIUS}"/></clipPath>`;
      return `${clipPath}<g clip-path="url(#${id})">${picture.renderSvg(context)}</g>`;
    },
  };
  const angle = ((2 * index + 1) * Math.PI) / 3;
  const [x, y] = [DISTANCE_FROM_CENTER * Math.sin(angle), -DISTANCE_FROM_CENTER * Math.cos(angle)];
  return positionLayer(croppedPicture, x, y, 0, PLATE_SCALE);
}

/** A breakfast, a lunch and a dinner, one inside each arc of the rim on the Welcome screen. */
export const THREE_PLATES = groupLayers(...["yogurt-bowl", "greek-salad", "bibimbap"].map(drawCroppedDish));
