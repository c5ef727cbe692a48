/* The values are those of mobile/src/theme.ts. */
:root {
  color-scheme: dark;
  --background: #121212;
  --card: #1e1e1e;
  --border: #303030;
  --text: #ffffff;
  --secondary-text: #a0a0a0;
  --primary: #4facfe;
  --on-primary: #04203a;
  --danger: #ff6b61;
  --on-danger: #121212;
  --tint-opacity: 16%;
}

@media (prefers-color-scheme: light), print {
  :root {
    color-scheme: light;
    --background: #f4f5f7;
    --card: #ffffff;
    --border: #e1e3e8;
    --text: #14161a;
    --secondary-text: #5c616a;
    --primary: #0a62b5;
    --on-primary: #ffffff;
    --danger: #b8261c;
    --on-danger: #ffffff;
    --tint-opacity: 10%;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: linear-gradient(
      color-mix(in srgb, var(--primary) var(--tint-opacity), transparent),
      transparent
    )
    top / 100% 280px no-repeat var(--background);
}

body {
  max-width: 460px;
  margin: 0 auto;
  padding: 32px 16px;
  color: var(--text);
  font:
    1rem / 1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 32px;
  font-size: 1.25rem;
  font-weight: 700;
}

.logo {
  display: grid;
  grid-template: 16px 16px / 16px 16px;
  gap: 3px;
  print-color-adjust: exact;
}

.logo i {
  border-radius: 4px;
  background: var(--primary);
}

.logo i:nth-child(2) {
  border-radius: 50%;
  background: var(--text);
}

main,
form {
  display: grid;
  gap: 16px;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

h2 {
  font-size: 1rem;
}

a {
  color: var(--primary);
}

label {
  display: grid;
  gap: 8px;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -1px;
}

.secondary {
  color: var(--secondary-text);
}

.card {
  display: grid;
  gap: 4px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.error {
  padding: 12px 16px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--danger) var(--tint-opacity), transparent);
  color: var(--danger);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.button.danger {
  background: var(--danger);
  color: var(--on-danger);
}

.button.link {
  background: none;
  color: var(--primary);
}

@media print {
  html {
    background: none;
  }

  .button {
    display: none;
  }
}
