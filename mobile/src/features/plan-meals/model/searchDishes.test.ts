import { createDishIndex, searchDishes } from "./searchDishes";

const index = createDishIndex([
  { name: "Bibimbap", tags: ["korean", "rice"] },
  { name: "Crêpes", tags: ["french"] },
  { name: "Fried rice", tags: ["chinese", "egg"] },
  { name: "Macaroni and cheese", tags: ["american"] },
  { name: "Rice pilaf", tags: ["chicken"] },
]);

it.each([
  ["rice", ["Rice pilaf", "Fried rice", "Bibimbap"]],
  [" CREPE ", ["Crêpes"]],
  ["mac & cheese", ["Macaroni and cheese"]],
  ["chicken with rice", ["Rice pilaf"]],
  ["bibimbab", ["Bibimbap"]],
  ["!^$|", []],
  ["goulash", []],
])("ranks the matches of %j as %j", (searchText, expectedNames) => {
  expect(searchDishes(index, searchText).map(dish => dish.name)).toEqual(expectedNames);
});
