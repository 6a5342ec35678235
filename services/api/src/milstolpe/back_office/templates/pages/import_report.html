{% import "components.html" as ui with context %}
{% set max_listed_changes = 200 %}

<div class="notice {{ 'accent' if is_dry_run else 'success' }} inline-fields align-items-center">
  <span class="flex-fill"><strong>{{ "Preview, nothing saved yet:" if is_dry_run else "Imported:" }}</strong> {{ report }}.</span>
  {% if is_dry_run and report.changes %}
    <button class="btn btn-primary" formaction="{{ base_path }}/spreadsheets/{{ request.path_params.table_name }}/import">Import these changes</button>
  {% endif %}
</div>
{% if report.ignored_headings %}
  <div class="notice warning">Ignored columns: {{ report.ignored_headings | join(", ") }}</div>
{% endif %}
{% if report.changes %}
  <div class="table-responsive">
    <table class="table mb-0">
      <thead><tr><th class="w-1">Row</th><th class="w-1">Result</th><th>Item</th></tr></thead>
      <tbody>
        {% for change in report.changes[:max_listed_changes] %}
          <tr>
            <td>{{ change.row_number }}</td>
            <td>{{ ui.badge("Changed" if change.differences else "New") }}</td>
            <td>
              {{ change.title }}
              {% for name, (old_text, new_text) in change.differences.items() %}
                <div class="difference"><strong>{{ name }}</strong> <del>{{ old_text }}</del> <ins>{{ new_text }}</ins></div>
              {% endfor %}
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {% if report.changes | length > max_listed_changes %}
    <small class="form-hint">The first {{ max_listed_changes }} of {{ report.changes | length }} changes are listed.</small>
  {% endif %}
{% endif %}
