export const MACRO_KEYS = ["proteinG", "carbsG", "fatG"] as const;
