{% extends "layout.html" %}
{% import "components.html" as ui with context %}

{% block header %}
  {{ ui.page_header(("Edit " if raw_obj else "New ") ~ view.display_name, back_url=back_url(request, view.key)) }}
{% endblock %}

{% block content %}
  <form class="edit-form stack" method="post" novalidate data-variant-field="{{ view.variant_field or '' }}" {{ "data-unsaved" if errors }}>
    {{ csrf_input(request) }}
    {% if errors %}
      <div class="notice danger" role="alert">
        <strong>Not saved.</strong> {{ errors.get("form", "Correct the marked fields.") }}
      </div>
    {% endif %}
    {{ form_body }}
    <div class="form-buttons">
      <a class="btn" href="{{ back_url(request, view.key) }}">Cancel</a>
      <button class="btn btn-primary">Save</button>
    </div>
  </form>
{% endblock %}

{% block head_css %}<link rel="stylesheet" href="{{ static_url(request, 'css/vendor/select2.min.css') }}">{% endblock %}

{% block script %}
  <script src="{{ static_url(request, 'js/vendor/select2.min.js') }}"></script>
  <script src="{{ static_url(request, 'js/form.js') }}"></script>
  <script type="module" src="{{ static_url(request, 'back-office/form.js') }}"></script>
{% endblock %}
