/* The app's dark design tokens and typefaces, applied to Tabler. */

@font-face {
  font-family: Barlow;
  font-weight: 400;
  src: url('../../fonts/regular.ttf');
}
@font-face {
  font-family: Barlow;
  font-weight: 500 700;
  src: url('../../fonts/semibold.ttf');
}
@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 700;
  src: url('../../fonts/condensed-bold.ttf');
}

:root[data-bs-theme] {
  --page: #0a0c0f;
  --card: #14171c;
  --inset: #1d2128;
  --divider: #272c34;
  --control-border: #7c8594;
  --text: #f3f4f6;
  --text-secondary: #c9ced6;
  --text-tertiary: #9ba3af;
  --accent: #ffc21a;
  --accent-tint: #2a2310;
  --success: #7be3ae;
  --danger: #ff8a80;
  --condensed: 'Barlow Condensed', sans-serif;

  --tblr-font-sans-serif: Barlow, sans-serif;
  --tblr-body-font-size: 0.9375rem;
  --tblr-body-bg: var(--page);
  --tblr-body-color: var(--text);
  --tblr-bg-surface: var(--card);
  --tblr-bg-surface-secondary: var(--inset);
  --tblr-bg-surface-tertiary: var(--card);
  --tblr-bg-forms: var(--page);
  --tblr-border-color: var(--divider);
  --tblr-border-color-translucent: var(--divider);
  --tblr-border-radius: 8px;
  --tblr-border-radius-lg: 12px;
  --tblr-primary: var(--accent);
  --tblr-primary-rgb: 255, 194, 26;
  --tblr-primary-fg: var(--page);
  --tblr-primary-darken: #e6ac0d;
  --tblr-secondary: var(--text-tertiary);
  --tblr-secondary-color: var(--text-tertiary);
  --tblr-muted: var(--text-tertiary);
  --tblr-danger: #ff5a4e;
  --tblr-danger-fg: var(--page);
  --tblr-success: #3dd68c;
  --tblr-warning: #ff8a3d;
  --tblr-info: #2dd4bf;
  --tblr-link-color: var(--accent);
  --tblr-link-hover-color: var(--accent);
  --tblr-form-invalid-color: var(--danger);
}

.accent {
  --tone: var(--accent);
  --tint: var(--accent-tint);
}
.info {
  --tone: #5eead4;
  --tint: #0f2e2b;
}
.success {
  --tone: var(--success);
  --tint: #0f2a1e;
}
.warning {
  --tone: #ffb380;
  --tint: #33190a;
}
.danger {
  --tone: var(--danger);
  --tint: #3a1614;
}

h1,
h2 {
  margin: 0;
  font-family: var(--condensed);
  font-weight: 700;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 2.25rem;
  line-height: 1.17;
  text-transform: uppercase;
}
h1.is-long {
  font-size: 1.625rem;
  text-transform: none;
}
h2 {
  font-size: 1.3125rem;
}

.eyebrow,
.table thead th {
  color: var(--text-tertiary);
  font: 700 0.8125rem/1rem var(--condensed);
  letter-spacing: 0.11em;
  text-transform: uppercase;
}

.card {
  min-width: 0;
  box-shadow: none;
}
.btn {
  min-height: 40px;
  font-size: inherit;
  box-shadow: none;
}
.btn:not(.btn-primary, .btn-danger, .btn-link, .btn-ghost-danger) {
  border-color: #3a4250;
  background: var(--inset);
  color: var(--text);
}
.btn:not(.btn-primary, .btn-danger):hover {
  border-color: var(--control-border);
}
.btn:focus-visible,
.btn:has(:focus-visible) {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
.btn-primary.btn-loading::after {
  color: var(--page);
}

.form-control,
.form-select,
.form-check-input {
  border-color: var(--control-border);
  font-size: inherit;
}
.form-control:focus,
.form-select:focus,
.form-select.is-active {
  border-color: var(--accent);
}
.form-control::placeholder {
  color: var(--text-tertiary);
}
textarea.form-control {
  field-sizing: content;
}
.form-label {
  color: var(--text-secondary);
}
.form-hint {
  font-size: 0.875rem;
}

.form-check-input:checked[type='checkbox']:not(.field-boolean) {
  appearance: auto;
  accent-color: var(--accent);
}
.page-item.active .page-link {
  color: var(--page);
}
mark {
  background: var(--accent);
  color: var(--page);
}

.form-label.required::after {
  content: none;
}
.form-check-input[type='checkbox']:not(.field-boolean) {
  border-radius: 4px;
}
.file-input::file-selector-button {
  background: var(--inset);
  color: var(--text);
}
.dropdown-menu {
  border-color: var(--control-border);
}
