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

.select2-container .select2-dropdown,
.select2-container .select2-dropdown .select2-search__field {
  border-color: var(--control-border);
  background: var(--inset);
  color: var(--text);
}
.select2-container .select2-results .select2-results__option--selected {
  background: var(--accent-tint);
}
