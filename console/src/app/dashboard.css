.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 32px;
  padding: 0 8px 0 24px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.header nav {
  display: flex;
  flex: 1;
  gap: 24px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.navigation-tab {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 56px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--text-muted);
  font-weight: 600;
}

.navigation-tab[aria-current="page"] {
  box-shadow: inset 0 -3px var(--primary);
  color: var(--text);
}

.page {
  max-width: 1360px;
  margin: 0 auto;
  padding: 24px;
}

.connection-warning {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: var(--radius-small);
  background: var(--danger-tint);
}

@media (max-width: 600px) {
  .header {
    padding: 8px 0 0 16px;
  }

  .header nav {
    flex-basis: 100%;
    order: 1;
  }

  .page {
    padding: 16px;
  }
}
