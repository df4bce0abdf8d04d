.reviews {
  display: grid;
  grid-template-columns: 264px minmax(0, 1fr) 368px;
  align-items: start;
  gap: 20px;
}

.review-queue ol {
  display: grid;
  gap: 4px;
  max-height: calc(100dvh - 132px);
  margin: -4px;
  padding: 4px;
  overflow: auto;
}

.review-queue button {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  column-gap: 12px;
  width: 100%;
  padding: 8px;
  border: 1px solid transparent;
  border-radius: var(--radius-small);
  background: none;
  font-size: 0.9375rem;
  text-align: start;
}

.review-queue button:hover {
  background: var(--surface-muted);
}

.review-queue button[aria-current="true"] {
  border-color: var(--primary);
  background: var(--primary-tint);
}

.review-queue img {
  grid-row: span 2;
  border-radius: 8px;
}

.review-summary section {
  margin-top: 20px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
}

.planned-dish {
  display: flex;
  align-items: center;
  gap: 16px;
}

.planned-dish img {
  border-radius: var(--radius-small);
}

.review-standard {
  font-size: 1.0625rem;
}

.button-row {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.preset-reasons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.preset-reasons button {
  min-height: 32px;
  border: 0;
}

.toast {
  position: fixed;
  right: 24px;
  bottom: 24px;
  max-width: min(368px, 100% - 48px);
  padding: 12px 16px;
  border-radius: var(--radius-small);
  background: var(--text);
  color: var(--background);
  font-weight: 600;
  pointer-events: none;
  animation: hide-toast 0s 6s forwards;
}

@keyframes hide-toast {
  to {
    visibility: hidden;
  }
}

@media (max-width: 1080px) {
  .reviews {
    grid-template-columns: minmax(0, 1fr) 368px;
  }

  .review-queue {
    grid-column: 1 / -1;
  }

  .review-queue ol {
    grid-auto-columns: 232px;
    grid-auto-flow: column;
  }
}

@media (max-width: 720px) {
  .reviews {
    grid-template-columns: minmax(0, 1fr);
  }
}
