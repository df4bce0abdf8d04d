.clip-viewer {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  align-items: center;
  height: clamp(360px, 100dvh - 105px, 820px);
  overflow: hidden;
  border-radius: var(--radius-large);
  background: var(--media-background);
  color: var(--on-media);
}

.clip-viewer :is(video, img) {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.clip-viewer p {
  padding: 12px 16px;
  font-size: 0.875rem;
  text-align: center;
}

.clip-viewer .button.ghost {
  margin: 4px;
  color: inherit;
  font-size: 0.875rem;
}

.still-frames {
  display: grid;
  grid-template: repeat(2, minmax(0, 1fr)) / minmax(0, 2fr) minmax(0, 1fr);
  gap: 4px;
  height: 100%;
}

.still-frames img:first-child {
  grid-row: span 2;
}

@media (max-width: 720px) {
  .clip-viewer {
    height: 360px;
  }
}
