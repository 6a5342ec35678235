.status-tag {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 4px;
  background: var(--tint, var(--inset));
  color: var(--tone, var(--text-secondary));
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.category-tags {
  display: flex;
  gap: 3px;
}
.category-tags .status-tag {
  padding-inline: 6px;
}

.notice {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--tone);
}
.notice ul {
  margin: 8px 0 0;
  color: var(--text);
}

.icon-tile {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 12px;
  background: var(--inset);
  color: var(--text-secondary);
  font-size: 1.25rem;
}
.needs-attention .icon-tile,
.empty-state .icon-tile {
  background: var(--accent-tint);
  color: var(--accent);
}

.empty-state {
  padding: 56px 24px;
  text-align: center;
}
.empty-state h2 {
  margin: 12px 0 4px;
}
.empty-state p {
  color: var(--text-tertiary);
}

.count-cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}
.count-card {
  flex-direction: row;
  align-items: center;
  gap: 16px;
  padding: 20px;
}
.count-card:hover {
  border-color: var(--control-border);
}
.count {
  display: block;
  font: 700 2.75rem/2.75rem var(--condensed);
}

.table .number {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.number a {
  font-weight: 600;
}
.sort-link .badge {
  display: none;
}
.row-title {
  display: -webkit-box;
  min-width: 160px;
  overflow: hidden;
  color: var(--text);
  font-weight: 600;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.user-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.correct-option {
  color: var(--success);
  font-weight: 600;
}

.difference {
  color: var(--text-tertiary);
  overflow-wrap: anywhere;
}
.difference del {
  color: var(--danger);
}
.difference ins {
  color: var(--success);
}

.report-list {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin: 0;
  padding: 0;
}
.report-list li {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 10px 12px;
  border-radius: 8px;
  background: var(--inset);
}
.report-list small {
  color: var(--text-tertiary);
  white-space: nowrap;
}

dialog {
  width: 420px;
  padding: 24px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
}
.btn-list > dialog {
  margin: auto !important;
}
dialog p {
  margin: 8px 0 20px;
  color: var(--text-secondary);
}
dialog::backdrop {
  background: rgb(0 0 0 / 65%);
}

/* Signs always stand on white. */
.thumbnail {
  flex: none;
  width: 70px;
  max-width: none;
  height: 45px;
  border-radius: 6px;
  background: white;
  object-fit: contain;
}
.preview,
audio {
  display: block;
  max-width: 100%;
}
img.preview,
video.preview {
  height: 240px;
  border-radius: 8px;
  background: white;
  object-fit: contain;
}
.item-table img.preview,
.list-item-fields img.preview {
  height: 110px;
}

.scene {
  position: relative;
  width: fit-content;
  max-width: 100%;
  overflow: hidden;
}
.scene:has(.tap-area) img.preview {
  width: 520px;
  height: auto;
}
.tap-area,
.sprite {
  position: absolute;
  top: calc(var(--y) * 100%);
  left: calc(var(--x) * 100%);
  translate: -50% -50%;
}
.sprite {
  width: calc(var(--width) * 100%);
  rotate: var(--heading);
}
.tap-area {
  width: calc(var(--radius) * 200%);
  aspect-ratio: 1;
  border: 2px solid var(--accent);
  border-radius: 50%;
  pointer-events: none;
}
.tap-area::after {
  content: attr(data-name);
  position: absolute;
  top: -10px;
  left: 50%;
  padding: 0 6px;
  border-radius: 4px;
  background: var(--accent);
  color: var(--page);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
  translate: -50%;
}

.lookup-controls {
  display: flex;
  gap: 8px;
}
.lookup-select {
  flex: 1;
  width: 0;
}
.lookup-status {
  color: var(--danger);
}
.lookup .scene:has(.preview) {
  margin-top: 8px;
}
.lookup-option {
  display: flex;
  align-items: center;
  gap: 12px;
}
.lookup .select2-container .select2-selection {
  border-color: var(--control-border);
}
.lookup .select2-container .select2-selection .select2-selection__placeholder {
  color: var(--text-tertiary);
}
.select2-container .select2-dropdown .select2-results__options {
  max-height: 320px;
}
.select2-container .select2-dropdown .select2-results__option--highlighted {
  background: var(--accent-tint);
  color: var(--accent);
}
