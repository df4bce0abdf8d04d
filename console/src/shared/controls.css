.muted {
  color: var(--text-muted);
}

.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 500;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
}

.stack {
  display: grid;
  align-content: start;
  gap: 12px;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius-large);
  background: var(--surface);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-small);
  background: var(--surface);
  font-weight: 600;
}

.button:is(.primary, .secondary, .danger) {
  border-color: transparent;
  color: var(--on-filled);
}

.button.primary {
  background: var(--primary);
}

.button.secondary {
  background: var(--secondary);
}

.button.danger {
  background: var(--danger);
}

.button.ghost {
  border-color: transparent;
  background: none;
  color: var(--text-muted);
}

.button:enabled:hover {
  filter: brightness(0.94);
}

.button:is(:active, :disabled) {
  opacity: 0.6;
}

kbd {
  min-width: 20px;
  padding: 0 5px;
  border: 1px solid;
  border-radius: 6px;
  font: inherit;
  font-size: 0.75rem;
}

.badge {
  padding: 2px 10px;
  border-radius: var(--radius-large);
  background: var(--surface-muted);
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 600;
}

.badge.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-small);
  background: var(--surface);
  font-size: 1rem;
  font-weight: 400;
  outline-offset: -1px;
}

.status-panel {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  min-height: 60dvh;
  text-align: center;
}
