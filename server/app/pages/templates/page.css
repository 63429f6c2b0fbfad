:root {
  color-scheme: light dark;
  --background-top: #f5f0fb;
  --background-middle: #ede2f5;
  --background-bottom: #f1dee2;
  --glow: #55249a1f;
  --card: #ffffffcc;
  --border: #2a16501a;
  --text: #2a1650;
  --secondary-text: #5a4a7a;
  --accent: #55249a;
  --text-on-accent: #ffffff;
  --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background-top: #06041a;
    --background-middle: #110a33;
    --background-bottom: #241650;
    --glow: #c0a8ff2e;
    --card: #ffffff14;
    --border: #ffffff1f;
    --text: #f5f1ff;
    --secondary-text: #c3bbdc;
    --accent: #f2c879;
    --text-on-accent: #1a1240;
    --danger: #ff9c9c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  min-height: 100%;
  background:
    radial-gradient(circle 320px at 100% 0, var(--glow), transparent),
    linear-gradient(var(--background-top), var(--background-middle), var(--background-bottom))
      var(--background-top);
}

body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 24px 20px 40px;
  color: var(--text);
  font-family: Manrope, system-ui, sans-serif;
  font-size: 1rem;
  line-height: 1.55;
  overflow-wrap: anywhere;
}

header,
h1,
h2 {
  font-family: 'Cormorant Garamond', ui-serif, Georgia, serif;
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.2;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 40px;
}

h1 {
  font-size: clamp(1.875rem, 9vw, 2.5rem);
}

a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  color: var(--accent);
  text-underline-offset: 4px;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

li::marker {
  color: var(--accent);
}

.summary {
  margin: 12px 0 24px;
  color: var(--secondary-text);
  font-size: 1.0625rem;
}

.caption {
  margin: -12px 0 24px;
  color: var(--secondary-text);
  font-size: 0.75rem;
}

.card {
  display: grid;
  gap: 12px;
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  margin-top: 20px;
  font-size: 0.875rem;
}

.languages {
  gap: 8px;
}

.languages a {
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--card);
  color: var(--text);
  text-decoration: none;
}

.languages a[aria-current='true'] {
  background: var(--accent);
  color: var(--text-on-accent);
}
