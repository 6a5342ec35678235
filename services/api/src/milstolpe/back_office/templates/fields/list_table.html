{% import "components.html" as ui with context %}
{% set columns = field.field.fields | rejectattr("input_type", "eq", "hidden") | list %}
<div class="table-responsive">
  <table class="table table-vcenter item-table">
    <thead><tr>{% for column in columns %}<th>{{ column.label }}</th>{% endfor %}</tr></thead>
    <tbody>
      {% for item in data %}
        <tr>
          {% for column in columns %}
            {% set value = item[column.name] %}
            <td>{{ ui.media(value) if value and column.source else value or "–" }}</td>
          {% endfor %}
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
