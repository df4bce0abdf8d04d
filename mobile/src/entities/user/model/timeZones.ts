import { rawTimeZones, type RawTimeZone } from "@vvo/tzdb";
import { useCalendars } from "expo-localization";
import Fuse from "fuse.js";

const timeZoneIndex = new Fuse(rawTimeZones, {
  keys: ["mainCities", "countryName", "name", "alternativeName"],
  threshold: 0.2,
  ignoreLocation: true,
  ignoreDiacritics: true,
});

export function searchTimeZones(searchText: string): RawTimeZone[] {
  const pattern = searchText.trim();
  return pattern ? timeZoneIndex.search(pattern).map(result => result.item) : rawTimeZones;
}

/** Treats aliases, such as Asia/Calcutta and Asia/Kolkata, as one zone. */
export function isSameTimeZone(first: string, second: string): boolean {
  return first === second || rawTimeZones.some(({ group }) => group.includes(first) && group.includes(second));
}

/** Returns the city of an IANA name: "New York" for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

export function useDeviceTimeZone(): string {
  return useCalendars()[0].timeZone ?? "UTC";
}
