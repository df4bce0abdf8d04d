export { CatalogScreen as default } from "@/features/plan-meals";
