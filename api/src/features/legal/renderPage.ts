export interface LegalPage {
  title: string;
  /** Trusted HTML: it is not escaped. */
  bodyHtml: string;
}

const STYLES = `
:root { color-scheme: light dark; --background: #f6f6f4; --text: #111315; --accent: #b53c0b; }
@media (prefers-color-scheme: dark) { :root { --background: #111315; --text: #f6f6f4; --accent: #f2662b; } }
body { margin: 0; background: var(--background); color: var(--text); font: 1rem/1.55 system-ui, sans-serif; }
main { max-width: 38rem; margin: 0 auto; padding: 2rem 1.25rem 3rem; }
h1 { margin: 0; font-size: 1.875rem; line-height: 1.2; }
h1 span { display: block; margin-bottom: 0.25rem; color: var(--accent); font-size: 1rem; }
h2 { margin: 2rem 0 0; font-size: 1.125rem; }
p, li { margin: 0.625rem 0; }
ul { margin: 0; padding-left: 1.125rem; }
a { color: var(--accent); }
`;

export function renderPage({ title, bodyHtml }: LegalPage): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} – Triplate</title>
<style>${STYLES}</style>
</head>
<body><main><h1><span>Triplate</span> ${title}</h1>${bodyHtml}</main></body>
</html>`;
}
