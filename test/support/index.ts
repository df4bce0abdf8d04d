export * from "./fakeClock";
export * from "./smtpInbox";
export * from "./testApi";
export * from "./testDatabase";
export * from "./testEnvironment";
export * from "./testMeals";
export * from "./testUser";
