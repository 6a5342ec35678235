{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% set is_missing = exc.status_code == 404 %}
{% set title = "Page not found" if is_missing else "That did not work" %}

{% block body %}
  <main class="centered-page">
    <div class="brand">{{ ui.brand() }}</div>
    <div class="card">
      {% call ui.empty_state("fa-solid fa-road-barrier", title, "The link is wrong, or the item is gone." if is_missing else exc.detail) %}
        <a class="btn btn-primary" href="{{ base_path }}/">Go to the start page</a>
      {% endcall %}
    </div>
  </main>
{% endblock %}
