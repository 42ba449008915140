/* The tokens, type and controls of every page. The colors are those of src/theme/tokens.ts. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(inter-400.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(inter-600.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url(inter-800.woff2);
}

:root {
  color-scheme: dark light;
  --background: light-dark(#f4f6f8, #07070f);
  --background-accent: light-dark(#d2efe9, #06292d);
  --surface: light-dark(#ffffff, #11121f);
  --surface-variant: light-dark(#eaedf2, #1a1c2d);
  --outline: light-dark(#7c8298, #666b85);
  --outline-variant: light-dark(#dfe3ea, #232639);
  --on-surface: light-dark(#0b0d18, #f5f7ff);
  --on-surface-variant: light-dark(#545a70, #a3a8bf);
  --primary: light-dark(#00754a, #00f58a);
  --primary-container: light-dark(#dcf7ea, #0c2e26);
  --primary-outline: light-dark(#7dbfa3, #0b7a4f);
  --on-primary: light-dark(#ffffff, #03140c);
  --error: light-dark(#be1e2d, #ff7078);
  --error-container: light-dark(#fde7e9, #371a25);
  --warning: light-dark(#8a5200, #ffb84a);
  --warning-container: light-dark(#fff1d6, #342822);
  --info: light-dark(#0a62a0, #5cc8ff);
  --info-container: light-dark(#e0f1fd, #16293d);
  --tone: var(--on-surface-variant);
  --tone-container: var(--surface-variant);
}

.tone-primary {
  --tone: var(--primary);
  --tone-container: var(--primary-container);
}
.tone-error {
  --tone: var(--error);
  --tone-container: var(--error-container);
}
.tone-warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}
.tone-info {
  --tone: var(--info);
  --tone-container: var(--info-container);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  background: radial-gradient(
      circle at top right,
      var(--background-accent),
      transparent min(640px, 100vw)
    )
    no-repeat var(--background);
  color: var(--on-surface);
  font:
    400 0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.5px;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--primary);
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.lead {
  color: var(--on-surface-variant);
}
.hint {
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
  font-weight: 400;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentcolor;
  stroke: currentcolor;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.standalone {
  display: grid;
  gap: 16px;
  max-width: 440px;
  margin: 0 auto;
  padding: clamp(32px, 12vh, 120px) 24px 48px;
}
.standalone > img {
  margin-bottom: 8px;
}
.standalone > h1 + .lead {
  margin: -8px 0 8px;
}

form,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
  padding: 0;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  align-content: start;
}
.field > label,
legend {
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
  font-weight: 600;
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 600;
}
.field-error .icon {
  width: 16px;
  height: 18px;
}

input,
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

select {
  padding-right: 36px;
  appearance: none;
  background-image:
    linear-gradient(45deg, transparent 50%, currentcolor 50%),
    linear-gradient(135deg, currentcolor 50%, transparent 50%);
  background-position:
    right 21px center,
    right 16px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
}

textarea {
  min-height: 112px;
  max-height: 320px;
  resize: vertical;
  field-sizing: content;
}
::placeholder {
  color: var(--on-surface-variant);
}
input[readonly] {
  border-color: var(--outline-variant);
  background: var(--surface-variant);
}
[aria-invalid='true'] {
  border-color: var(--error);
}

.choice {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 44px;
  cursor: pointer;
}
.choice input {
  flex: none;
  width: 20px;
  min-height: 20px;
  accent-color: var(--primary);
}
.choice .hint {
  display: block;
}

button,
.button,
::file-selector-button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 20px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}

.standalone :is(button, .button) {
  min-height: 50px;
}
.secondary,
::file-selector-button {
  background: var(--surface-variant);
  color: var(--on-surface);
}
.destructive {
  background: var(--error-container);
  color: var(--error);
}
.quiet {
  background: none;
  color: var(--primary);
}
::file-selector-button {
  margin-right: 12px;
}
:is(button, .button):hover {
  opacity: 0.88;
}
:is(button, a):active {
  opacity: 0.7;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--tone-container);
  color: var(--tone);
  font-weight: 600;
}
[hidden] {
  display: none;
}

.card {
  padding: clamp(16px, 3vw, 24px);
  border: 1px solid var(--outline-variant);
  border-radius: 16px;
  background: var(--surface);
}
.facts {
  padding-block: 4px;
}
.facts > div {
  display: grid;
  grid-template-columns: minmax(88px, 1fr) 3fr;
  gap: 16px;
  padding: 12px 0;
}
.facts > div + div {
  border-top: 1px solid var(--outline-variant);
}
.facts dt {
  color: var(--on-surface-variant);
}
