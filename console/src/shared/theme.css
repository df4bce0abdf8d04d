:root {
  color-scheme: light dark;
  --background: #f6f6f4;
  --surface: #ffffff;
  --surface-muted: #ecece9;
  --border: #e1e1de;
  --border-strong: #7c8187;
  --text: #111315;
  --text-muted: #5a5f65;
  --primary: #c8440f;
  --secondary: #0f766e;
  --danger: #b3261e;
  --on-filled: #ffffff;
  --primary-tint: #fdece3;
  --secondary-tint: #e0f2ef;
  --danger-tint: #fde8e7;
  --media-background: #000000;
  --on-media: #ffffff;
  --radius-small: 12px;
  --radius-large: 20px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111315;
    --surface: #1c1f22;
    --surface-muted: #282b2f;
    --border: #33373c;
    --text: #f6f6f4;
    --text-muted: #a6abb0;
    --primary: #f2662b;
    --secondary: #5fd0c3;
    --danger: #ff9a93;
    --on-filled: #111315;
    --primary-tint: #3a2115;
    --secondary-tint: #12302e;
    --danger-tint: #3c1d1c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem / 1.45 system-ui,
    sans-serif;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

ol {
  padding: 0;
  list-style: none;
}

button,
input {
  color: inherit;
  font: inherit;
}

button:enabled {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
