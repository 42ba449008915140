/* The signed-in console: navigation, lists and settings. It builds on base.css. */

.shell > main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  align-content: start;
  width: 100%;
  max-width: 920px;
  margin: 0 auto;
  padding: 24px 16px 64px;
}
section:not(.card) {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.sidebar {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 12px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--outline-variant);
  background: var(--surface);
}
.brand {
  display: flex;
  gap: 12px;
  align-items: center;
}
.brand p {
  min-width: 0;
  line-height: 1.25;
}
.brand strong {
  font-size: 1.0625rem;
  font-weight: 800;
}
.brand .hint {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.account {
  grid-area: 1 / 2;
  gap: 8px;
}
.account .hint {
  display: none;
}
.account button {
  padding-inline: 14px;
}

.sidebar nav {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;
}
.sidebar nav a {
  display: flex;
  flex-direction: column;
  gap: 2px;
  align-items: center;
  min-height: 44px;
  padding: 6px 2px;
  border-radius: 12px;
  color: var(--on-surface-variant);
  font-size: 0.75rem;
  text-align: center;
  text-decoration: none;
}
.sidebar nav a:hover {
  background: var(--surface-variant);
}
.sidebar nav a[aria-current] {
  background: var(--primary-container);
  color: var(--primary);
}

.back-link {
  display: flex;
  gap: 4px;
  align-items: center;
  justify-self: start;
  min-height: 44px;
  margin: -12px 0 -12px -6px;
  color: var(--on-surface-variant);
  text-decoration: none;
}
.heading {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 16px;
  align-items: center;
}
.heading > div:not(.actions) {
  display: grid;
  flex: 1 1 200px;
  gap: 4px;
}
.section-label {
  margin-top: 4px;
  color: var(--on-surface-variant);
  font-size: 0.75rem;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.actions .choice {
  margin-right: auto;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(240px, 100%), 1fr));
  gap: 16px;
}
form.card {
  gap: 20px;
}
.choices {
  display: grid;
  gap: 4px 16px;
}
.choices-permissions {
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  row-gap: 0;
}
.choices-weekdays {
  grid-template-columns: repeat(auto-fill, minmax(120px, 1fr));
  row-gap: 0;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(88px, 1fr));
  gap: 8px;
}
.tile {
  display: flex;
  flex-direction: column-reverse;
  justify-content: start;
  padding: 12px clamp(10px, 2vw, 16px);
  border-radius: 16px;
  background: var(--tone-container);
}
.tile dt {
  font-size: 0.8125rem;
  font-weight: 600;
  overflow-wrap: normal;
}
.tile dd {
  color: var(--tone);
  font-size: 1.75rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  justify-content: space-between;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.tabs a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--outline-variant);
  border-radius: 999px;
  background: var(--surface);
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
  text-decoration: none;
}
.tabs a[aria-current] {
  border-color: var(--primary-outline);
  background: var(--primary-container);
  color: var(--primary);
}
.search {
  display: flex;
  flex: 1 1 240px;
  gap: 8px;
}
.search input {
  min-height: 44px;
  padding-block: 8px;
}
.search button {
  flex: none;
  width: 44px;
  padding: 0;
}

.rows {
  overflow: hidden;
  padding: 0;
  border: 1px solid var(--outline-variant);
  border-radius: 16px;
  background: var(--surface);
  list-style: none;
}
.rows > * + * {
  border-top: 1px solid var(--outline-variant);
}
.row {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 16px;
}
a.row {
  outline-offset: -2px;
  color: inherit;
  font-weight: inherit;
  text-decoration: none;
}
a.row:hover {
  background: var(--surface-variant);
}
a.row > .icon {
  width: 16px;
  color: var(--on-surface-variant);
}
.row-text {
  display: grid;
  flex: 1;
  min-width: 0;
}
.person .row-text > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.wide-only {
  display: none;
}

.circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}
.circle.large {
  width: 56px;
  height: 56px;
  font-size: 1.125rem;
}
.chip {
  display: inline-block;
  flex: none;
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.role {
  flex: none;
  text-align: right;
}

.setting,
form.setting {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
}
.setting > .row-text {
  flex-basis: 180px;
}
.hero {
  border-color: var(--primary-outline);
  background: linear-gradient(120deg, var(--primary-container), var(--surface) 60%);
}
.confirmation summary::-webkit-details-marker {
  display: none;
}
.confirmation[open] .while-closed,
.confirmation:not([open]) .while-open {
  display: none;
}
.confirmation[open] {
  display: flex;
  flex-basis: 100%;
  flex-direction: column-reverse;
  gap: 8px;
  align-items: start;
}
.confirmation form {
  gap: 12px;
}
.copyable {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--surface-variant);
  font-size: 0.8125rem;
  word-break: break-all;
  cursor: copy;
  user-select: all;
  -webkit-user-select: all;
}

.empty {
  display: grid;
  gap: 8px;
  justify-items: center;
  max-width: 380px;
  margin: 0 auto;
  padding: 56px 0;
  text-align: center;
}
.empty .circle {
  width: 80px;
  height: 80px;
  margin-bottom: 20px;
  outline: 1px solid var(--primary-container);
  outline-offset: 12px;
}
.empty .icon {
  width: 32px;
  height: 32px;
}

/* Fields that apply only to another field's choice. */
form:not(:has(#working-hours-enabled:checked)) .working-hours,
.request-field:not(:has(option[value='choice']:checked)) .field-options {
  display: none;
}

@media (width >= 900px) {
  .shell {
    display: grid;
    grid-template-columns: 248px minmax(0, 1fr);
  }
  .shell > main {
    padding: 48px 40px 80px;
  }
  .sidebar {
    position: sticky;
    top: 0;
    display: flex;
    flex-direction: column;
    gap: 28px;
    height: 100vh;
    padding: 24px 16px;
    overflow-y: auto;
    border-right: 1px solid var(--outline-variant);
    border-bottom: 0;
  }
  .brand {
    padding-inline: 8px;
  }
  .sidebar nav {
    grid-template-columns: 1fr;
  }
  .sidebar nav a {
    flex-direction: row;
    gap: 12px;
    padding: 0 12px;
    font-size: inherit;
  }
  .account {
    margin-top: auto;
  }
  .account .hint {
    display: block;
    text-align: center;
  }
  .search {
    flex: 0 1 320px;
  }
  .wide-only {
    display: grid;
  }
  .role {
    width: 84px;
  }
}
