export { StreakScreen as default } from "@/features/streak";
