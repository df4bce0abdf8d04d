export const mockCalendar = { timeZone: "UTC", uses24hourClock: true };

jest.mock("expo-localization", () => {
  const locales = [{ languageTag: "en-US", languageCode: "en", regionCode: "US" }];
  return {
    getCalendars: () => [mockCalendar],
    useCalendars: () => [mockCalendar],
    getLocales: () => locales,
    useLocales: () => locales,
  };
});

beforeEach(() => {
  Object.assign(mockCalendar, { timeZone: "UTC", uses24hourClock: true, firstWeekday: 2 });
});
