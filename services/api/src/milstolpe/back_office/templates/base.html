{% extends "@starlette-admin/base.html" %}

{% block title %}<title>{{ title ~ " · " if title }}{{ app_title }}</title>{% endblock %}

{% block favicon %}<link rel="icon" href="{{ static_url(request, 'back-office/logo.svg') }}">{% endblock %}

{# The default loads a font from another host. #}
{% block fonts %}{% endblock %}

{% block head %}
  {% for name in ["theme", "layout", "components", "media"] %}
    <link rel="stylesheet" href="{{ static_url(request, 'back-office/' ~ name ~ '.css') }}">
  {% endfor %}
{% endblock %}

{% block tail %}
  <script type="module" src="{{ static_url(request, 'back-office/page.js') }}"></script>
{% endblock %}
