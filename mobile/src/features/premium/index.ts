export { usePurchaseReconciliation } from "./model/usePurchaseReconciliation";
export { PaywallScreen } from "./ui/PaywallScreen";
