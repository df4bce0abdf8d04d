/** The planned dish selects the behaviour of the worker in fakeWorkerMain.ts. */
export const PASSING_DISH_ID = "miso-soup";
export const FAILING_DISH_ID = "udon";
export const CRASHING_DISH_ID = "idli";
