export { CheckResultScreen as default } from "@/features/check-result";
