import type { Dish } from "@triplate/contract";
import Fuse from "fuse.js";

const STOP_WORDS = ["and", "in", "of", "on", "with"];
const PREFIX_OPERATOR = "^";

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

const SEARCH_KEYS = [
  { name: "name", weight: 3 },
  { name: "nameWords", weight: 3, getFn: (dish: Dish) => splitWords(dish.name) },
  { name: "tagWords", weight: 1, getFn: (dish: Dish) => splitWords(dish.tags.join(" ")) },
];

export function createDishIndex(dishes: Dish[]): Fuse<Dish> {
  return new Fuse(dishes, {
    keys: SEARCH_KEYS,
    threshold: 0.25,
    useExtendedSearch: true,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });
}

function matchAllPatterns(index: Fuse<Dish>, patterns: string[]): Dish[] {
  const $and = patterns.map(pattern => ({ $or: SEARCH_KEYS.map(key => ({ [key.name]: pattern })) }));
  return index.search({ $and }).map(result => result.item);
}

/**
 * Every word must be the prefix of a word in the name or tags, in any order. Fuzzy matching applies only when that
 * finds nothing, because it also matches "rice" to "american".
 */
export function searchDishes(index: Fuse<Dish>, searchText: string): Dish[] {
  // A leading stop word is kept: "on" may be the start of "onion".
  const words = splitWords(searchText).filter((word, wordIndex) => wordIndex === 0 || !STOP_WORDS.includes(word));
  if (words.length === 0) return [];
  const prefixPatterns = words.map(word => PREFIX_OPERATOR + word);
  const prefixMatches = matchAllPatterns(index, prefixPatterns);
  return prefixMatches.length > 0 ? prefixMatches : matchAllPatterns(index, words);
}
