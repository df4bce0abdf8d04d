import { rawTimeZones, type RawTimeZone } from "@vvo/tzdb";
import { useCalendars } from "expo-localization";
import Fuse from "fuse.js";

type TimeZone = Pick<RawTimeZone, "name" | "group" | "alternativeName" | "countryName" | "mainCities">;

// rawTimeZones lists only the zones of countries.
const TIME_ZONES: TimeZone[] = [
  ...rawTimeZones,
  {
    name: "UTC",
    group: ["Etc/UTC", "GMT"],
    alternativeName: "Coordinated Universal Time",
    countryName: "",
    mainCities: [],
  },
];

const timeZoneIndex = new Fuse(TIME_ZONES, {
  keys: ["mainCities", "countryName", "name", "alternativeName"],
  threshold: 0.2,
  ignoreLocation: true,
  ignoreDiacritics: true,
});

/** Without `searchText`, lists `pinnedTimeZones` and then every other zone by city. */
export function searchTimeZones(searchText: string, pinnedTimeZones: string[]): TimeZone[] {
  const pattern = searchText.trim();
  if (pattern) return timeZoneIndex.search(pattern).map(result => result.item);
  const pinnedZones = pinnedTimeZones.flatMap(name => findTimeZone(name) ?? []);
  const sortedZones = [...TIME_ZONES].sort((first, second) =>
    formatTimeZone(first.name) < formatTimeZone(second.name) ? -1 : 1,
  );
  return [...new Set([...pinnedZones, ...sortedZones])];
}

/** Also resolves an alias, such as Asia/Calcutta for Asia/Kolkata. */
function findTimeZone(name: string): TimeZone | undefined {
  return TIME_ZONES.find(zone => zone.name === name) ?? TIME_ZONES.find(zone => zone.group.includes(name));
}

export function isSameTimeZone(first: string, second: string): boolean {
  return (findTimeZone(first)?.name ?? first) === (findTimeZone(second)?.name ?? second);
}

/** Returns the city of an IANA name: "New York" for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

export function useDeviceTimeZone(): string {
  return useCalendars()[0].timeZone ?? "UTC";
}
