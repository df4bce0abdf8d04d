import type { ReactElement } from "react";
import logoUrl from "./logo.svg";

interface StatusPanelProps {
  title: string;
  message: string;
  action?: { label: string; onClick: () => void };
}

export function StatusPanel({ title, message, action }: StatusPanelProps): ReactElement {
  return (
    <div className="status-panel">
      <img src={logoUrl} alt="" width={64} height={64} />
      <h1>{title}</h1>
      <p className="muted">{message}</p>
      {action && (
        <button type="button" className="button" onClick={action.onClick}>
          {action.label}
        </button>
      )}
    </div>
  );
}
