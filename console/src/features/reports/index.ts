export { useOpenReportsQuery } from "./queries";
export { ReportsPage } from "./ReportsPage";
