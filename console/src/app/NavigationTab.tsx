import type { ReactElement } from "react";

interface NavigationTabProps {
  label: string;
  itemCount?: number;
  isCurrent: boolean;
  onClick: () => void;
}

export function NavigationTab({ label, itemCount = 0, isCurrent, onClick }: NavigationTabProps): ReactElement {
  return (
    <button type="button" className="navigation-tab" aria-current={isCurrent && "page"} onClick={onClick}>
      {label} {itemCount > 0 && <span className="badge">{itemCount}</span>}
    </button>
  );
}
