.reports {
  gap: 20px;
  max-width: 760px;
  margin: 0 auto;
}

.report-header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.report-header .button {
  flex-shrink: 0;
  margin-inline-start: auto;
}

.report-exchange {
  display: grid;
  grid-template-columns: 88px minmax(0, 1fr);
  align-items: baseline;
  gap: 8px;
}

.report-exchange dd {
  padding: 10px 14px;
  border-radius: var(--radius-small);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.user-message {
  background: var(--surface-muted);
}

.coach-message {
  background: var(--secondary-tint);
}

@media (max-width: 600px) {
  .report-exchange {
    grid-template-columns: minmax(0, 1fr);
  }
}
