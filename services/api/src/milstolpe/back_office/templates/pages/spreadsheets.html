{% extends "layout.html" %}
{% import "components.html" as ui with context %}
{% set table_url = base_path ~ "/spreadsheets/" ~ table.name %}

{% macro download_card(heading, text, file_stem) %}
  <section class="card">
    <div class="card-body stack">
      <div><h2>{{ heading }}</h2><small class="form-hint">{{ text }}</small></div>
      <div class="btn-list">
        {% for label, suffix in [("Excel", "xlsx"), ("CSV", "csv")] %}
          <a class="btn" href="{{ table_url }}/{{ file_stem }}.{{ suffix }}" aria-label="{{ heading }} as {{ label }}">
            <i class="fa-solid fa-download me-2" aria-hidden="true"></i>{{ label }}
          </a>
        {% endfor %}
      </div>
    </div>
  </section>
{% endmacro %}

{% block header %}
  {{ ui.page_header("Import and export " ~ table.name, back_url=base_path ~ "/" ~ table.name ~ "/list", back_label=table.name) }}
{% endblock %}

{% block content %}
  <div class="stack">
    <form class="card" id="import-form">
      <div class="card-body stack">
        {{ csrf_input(request) }}
        <div>
          <h2>Import</h2>
          <small class="form-hint">You see what would change first. Either every row is imported or none, and nothing is deleted.</small>
        </div>
        {{ ui.file_input("Excel or CSV file, up to {:,} rows and {} MB".format(max_row_count, max_file_megabytes), [".xlsx", ".csv"], max_file_megabytes, is_multiple=false) }}
        <div><button class="btn btn-primary" formaction="{{ table_url }}/preview">Preview changes</button></div>
        <div class="stack" id="import-result" aria-live="polite"></div>
      </div>
    </form>
    <div class="two-columns gap-3">
      {{ download_card("Template", "An empty file with the right columns.", "template") }}
      {{ download_card("Export", "All " ~ table.name ~ ", ready to edit and import again.", "export") }}
    </div>
    <section class="card">
      <div class="card-header"><h2>Columns</h2></div>
      <div class="table-responsive">
        <table class="table card-table">
          <thead><tr><th>Heading</th><th>Content</th></tr></thead>
          <tbody>
            {% for column in table.columns %}
              <tr>
                <td><strong class="me-2">{{ column.name }}</strong>{% if column.is_optional %}{{ ui.badge("Optional") }}{% endif %}</td>
                <td class="text-secondary">{{ column.description }}</td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
    </section>
  </div>
{% endblock %}

{% block script %}<script type="module" src="{{ static_url(request, 'back-office/import.js') }}"></script>{% endblock %}
