:root {
  color-scheme: light dark;
  --background: #f7f7f3;
  --surface: #ffffff;
  --border: #e3e3dc;
  --text: #23261f;
  --text-muted: #62655c;
  --primary: #1f6650;
  --on-primary: #ffffff;
  --primary-soft: #dceee6;
  --warning-soft: #fff5cf;
  --warning-text: #6b5200;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111512;
    --surface: #1a201c;
    --border: #2d3832;
    --text: #f6f7f3;
    --text-muted: #aab3ab;
    --primary: #8fd9bc;
    --on-primary: #0e241b;
    --primary-soft: #1f382e;
    --warning-soft: #3a3212;
    --warning-text: #ffe27a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 16px 16px 32px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.55 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}

header strong {
  flex: 1;
  font-size: 1.125rem;
}

h1 {
  margin: 32px 0 16px;
  font-size: clamp(1.5rem, 7.5vw, 2rem);
  line-height: 1.2;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.3;
}

a {
  color: var(--primary);
  font-weight: 600;
}

a:active {
  opacity: 0.7;
}

section {
  margin-top: 12px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}

section > * + *,
li + li,
dd + dt {
  margin-top: 12px;
}

ul {
  padding-left: 20px;
}

dt {
  font-weight: 600;
}

dd {
  color: var(--text-muted);
}

.summary {
  border-color: transparent;
  background: var(--primary-soft);
}

.warning {
  border-color: transparent;
  background: var(--warning-soft);
  color: var(--warning-text);
}

.warning a {
  color: inherit;
}

.steps {
  padding: 0;
  list-style: none;
}

.steps li {
  position: relative;
  padding: 0.225rem 0 0.225rem 2.75rem;
}

.steps li::before {
  content: counter(list-item);
  position: absolute;
  inset: 0 auto auto 0;
  width: 2rem;
  border-radius: 10px;
  background: var(--primary-soft);
  color: var(--primary);
  font-weight: 700;
  line-height: 2rem;
  text-align: center;
}

.button,
.chip {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 8px 16px;
  border-radius: 999px;
  text-align: center;
  text-decoration: none;
}

.button {
  min-height: 52px;
  margin-top: 16px;
}

.chip {
  min-height: 44px;
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
  font-size: 0.875rem;
}

.button,
.chip[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 24px 0 16px;
}

address {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-style: normal;
}
