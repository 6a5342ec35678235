{% extends "@starlette-admin/layout.html" %}
{% import "components.html" as ui with context %}

{% macro menu_link(url, icon, label, is_active) %}
  <a class="menu-link" href="{{ url }}" {% if is_active %}aria-current="page"{% endif %}>
    <i class="{{ icon }}" aria-hidden="true"></i>{{ label }}
  </a>
{% endmacro %}

{% block sidebar %}
  <aside class="navbar navbar-vertical navbar-expand-lg">
    <div class="container-fluid">
      <a class="brand" href="{{ base_path }}/">{{ ui.brand() }}</a>
      <button class="navbar-toggler" type="button" data-bs-toggle="collapse" data-bs-target="#menu" aria-label="Menu">
        <span class="navbar-toggler-icon"></span>
      </button>
      <nav class="collapse navbar-collapse" id="menu">
        {{ menu_link(base_path ~ "/", "fa-solid fa-house", "Start", request.url.path == base_path ~ "/") }}
        {% for group in views if group | is_dropdown %}
          <div class="eyebrow menu-heading">{{ group.menu_label }}</div>
          {% for item in group.views %}
            {% set path = "/" ~ item.key ~ "/list" if item | is_model_view else item.path %}
            {{ menu_link(base_path ~ path, item.icon, item.menu_label, item.is_active(request)) }}
          {% endfor %}
        {% endfor %}
        <form class="menu-account" method="post" action="{{ base_path }}/logout">
          {{ csrf_input(request) }}
          <span class="text-truncate">{{ request.state.editor.name }}</span>
          <button class="btn">Sign out</button>
        </form>
      </nav>
    </div>
  </aside>
{% endblock %}

{% block navbar %}{% endblock %}
