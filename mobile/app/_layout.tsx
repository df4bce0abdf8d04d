export { RootErrorBoundary as ErrorBoundary } from "@/app/RootErrorBoundary";
export { RootLayout as default } from "@/app/RootLayout";
