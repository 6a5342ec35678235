{% extends "layout.html" %}
{% import "components.html" as ui with context %}

{% macro count_cells(counts) %}
  {% for count in counts %}<td class="number {{ 'text-secondary' if not count }}">{{ count or "–" }}</td>{% endfor %}
{% endmacro %}

{% block header %}{{ ui.page_header(title, "Codes issued by school and month, and how many of them have since been redeemed or revoked.") }}{% endblock %}

{% block content %}
  <div class="card">
    <form class="card-header list-filters">
      <input class="form-control w-auto" type="search" name="q" value="{{ search }}" placeholder="School or town" aria-label="School or town">
      <select class="form-select" name="year" aria-label="Year">
        {% for option in years %}<option {{ "selected" if option == year }}>{{ option }}</option>{% endfor %}
      </select>
      <button class="btn">Show</button>
    </form>
    {% if counts_by_school %}
      <div class="table-responsive">
        <table class="table table-vcenter card-table">
          <thead>
            <tr>
              <th>School</th>
              {% for heading in "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec Issued Redeemed Revoked".split() %}
                <th class="number">{{ heading }}</th>
              {% endfor %}
            </tr>
          </thead>
          <tbody>
            {% for school, counts in counts_by_school.items() %}
              <tr>
                <td>
                  <a class="row-title" href="{{ base_path }}/schools/detail?pk={{ school.id }}">{{ school.name }}</a>
                  <small class="text-secondary">{{ school.town }}</small>
                </td>
                {{ count_cells(counts) }}
              </tr>
            {% endfor %}
          </tbody>
          <tfoot><tr class="fw-bold"><td>Total</td>{{ count_cells(totals) }}</tr></tfoot>
        </table>
      </div>
    {% else %}
      {{ ui.empty_state("fa-solid fa-ticket", "No codes in " ~ year, "Try another name or year." if search else "School admins issue codes in the app.") }}
    {% endif %}
  </div>
{% endblock %}
