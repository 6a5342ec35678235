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
