{% extends "detail.html" %}
{% import "components.html" as ui with context %}

{% block header %}
  {% call ui.page_header(obj._meta.repr, back_url=breadcrumb_list_url(request, view.key), back_label=view.menu_label) %}
    {% with pk = obj.id %}{% include "row-actions.html" %}{% endwith %}
  {% endcall %}
  <div class="status-line">{% block status %}{% endblock %}</div>
{% endblock %}

{% block content %}
  <div class="stack">
    {% block detail_before %}{% endblock %}
    {% for section in view.sections if not section.variants or raw_obj[view.variant_field] in section.variants %}
      {% set filled_rows %}
        {% for row in section.rows %}
          {% for field in row if obj.get(field.name) not in (none, "", []) %}
            {% if loop.first %}<dl class="detail-row">{% endif %}
            <div>
              <dt>{{ field.label }}</dt>
              <dd>{% with data = obj[field.name] %}{% include field.detail_template %}{% endwith %}</dd>
            </div>
            {% if loop.last %}</dl>{% endif %}
          {% endfor %}
        {% endfor %}
      {% endset %}
      {% if filled_rows | trim %}
        <section class="card">
          <div class="card-body stack"><h2>{{ section.legend }}</h2>{{ filled_rows }}</div>
        </section>
      {% endif %}
    {% endfor %}
    {% block detail_after %}{% endblock %}
  </div>
{% endblock %}
