import { useEffect, useEffectEvent } from "react";

/** Ignores auto-repeat, browser shortcuts such as Ctrl+R, and keys pressed inside a form. */
export function useShortcut(key: string, onPress: () => void, isEnabled = true): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    const isInForm = event.target instanceof Element && event.target.closest("form") !== null;
    if (!isEnabled || event.key.toLowerCase() !== key || event.repeat || hasModifier || isInForm) return;
    event.preventDefault();
    onPress();
  });

  useEffect(() => {
    window.addEventListener("keydown", handleKeyDown);
    return () => window.removeEventListener("keydown", handleKeyDown);
  }, []);
}
