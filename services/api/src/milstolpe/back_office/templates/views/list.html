{% extends "list.html" %}
{% import "components.html" as ui with context %}

{# The filter menus replace starlette-admin's filter builder. #}
{% set filter_builder_fields = [] %}
{% set filter_chips = [] %}

{% block header %}
  {% call ui.page_header(view.menu_label, view.description) %}
    {% for label, link_icon, path in view.header_links %}
      <a class="btn {{ 'btn-primary' if not view.can_create(request) }}" href="{{ base_path }}{{ path }}">
        <i class="{{ link_icon }} me-2" aria-hidden="true"></i>{{ label }}
      </a>
    {% endfor %}
    {% if view.can_create(request) %}
      <a class="btn btn-primary" href="{{ create_url(request, view.key) }}">
        <i class="fa-solid fa-plus me-2" aria-hidden="true"></i>New {{ view.display_name }}
      </a>
    {% endif %}
  {% endcall %}
{% endblock %}

{% block list_search %}
  <div class="list-filters">
    {{ super() }}
    {% for menu in view.build_filter_menus(request, list_params.filters) %}
      <select class="form-select {{ 'is-active' if not menu.options[0].is_selected }}" aria-label="Filter by {{ menu.label | lower }}" data-navigates>
        {% for option in menu.options %}
          <option value="{{ option.url }}" {{ "selected" if option.is_selected }}>{{ option.label }}</option>
        {% endfor %}
      </select>
    {% endfor %}
  </div>
{% endblock %}

{% block list_toolbar %}{% include "actions.html" %}{% endblock %}

{% block list_table %}
  {% if rows %}
    {{ super() }}
  {% elif total or list_params.q or raw_filter %}
    {% call ui.empty_state("fa-solid fa-magnifying-glass", "Nothing matches", "Try other words, or remove a filter.") %}
      <a class="btn" href="{{ request.url.path }}">Show all</a>
    {% endcall %}
  {% else %}
    {{ ui.empty_state(view.icon, "No " ~ view.menu_label | lower ~ " yet", view.empty_hint) }}
  {% endif %}
{% endblock %}

{% block list_footer %}{% if rows %}{{ super() }}{% endif %}{% endblock %}
