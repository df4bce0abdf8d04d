export { accountStorage, createAccountStore, resetAccountData, subscribeToAccountReset } from "./accountStorage";
