.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.stack:empty {
  display: none;
}
.two-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 24px;
}
.inline-fields {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 12px;
}

.centered-page {
  display: flex;
  flex-direction: column;
  justify-content: center;
  max-width: 440px;
  min-height: 100vh;
  margin: auto;
  padding: 16px;
}

.brand,
.brand:hover {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 20px 16px;
  color: var(--text);
  text-decoration: none;
}
.brand-name {
  display: block;
  font: 700 1.625rem/1.5rem var(--condensed);
  text-transform: uppercase;
}

#menu {
  padding: 0 12px 12px;
}
.menu-heading {
  margin: 16px 12px 6px;
}
.menu-link {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 9px 12px;
  border-radius: 8px;
  color: var(--text-secondary);
  font-weight: 600;
}
.menu-link:hover {
  background: var(--inset);
  color: var(--text);
  text-decoration: none;
}
.menu-link[aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
}
td .menu-link {
  margin: -4px -12px;
}
.menu-account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-top: auto;
  padding: 16px 0 0 12px;
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 12px 24px;
}
.page-heading > :first-child {
  flex: 1 1 320px;
}
.page-heading p {
  margin: 4px 0 0;
  color: var(--text-tertiary);
}

.status-line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
  color: var(--text-tertiary);
}
.status-line > a {
  text-decoration: underline;
}

.card-row {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 14px 20px;
  border-bottom: 1px solid var(--divider);
}
.card-row:last-child {
  border-bottom: 0;
}
.card-row:target {
  background: var(--inset);
}

.list-filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  font-size: 0.9375rem;
}
.list-filters input {
  width: 150px;
}
.list-filters select {
  field-sizing: content;
  width: auto;
  padding-inline: 12px 34px;
  max-width: 170px;
  text-overflow: ellipsis;
}
.card-footer {
  flex-wrap: wrap;
  row-gap: 8px;
}

.detail-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px 24px;
  margin: 0;
}
.detail-row dt {
  margin-bottom: 2px;
  color: var(--text-tertiary);
  font-size: 0.8125rem;
}
.detail-row dd {
  margin: 0;
  font-size: 1rem;
  overflow-wrap: anywhere;
}

.list-item-fields {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  padding: 12px;
  border-radius: 8px;
  background: var(--inset);
}
.list-item-fields > * {
  flex: 1 1 130px;
  min-width: 0;
}
.list-item-fields > :has(.lookup) {
  flex-basis: 280px;
}

.form-buttons {
  position: sticky;
  bottom: 0;
  z-index: 2;
  display: flex;
  justify-content: flex-end;
  gap: 8px;
  padding: 12px 0;
  border-top: 1px solid var(--divider);
  background: var(--page);
}
.form-buttons .btn {
  min-width: 120px;
}

@media (max-width: 767px) {
  .card-row {
    flex-wrap: wrap;
  }
}

[data-column='chapter_id'] {
  min-width: 160px;
}
