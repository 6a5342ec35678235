<div class="lookup {{ 'is-invalid' if error }}" data-source="{{ field.source }}">
  <div class="lookup-controls">
    <div class="lookup-select">
      <select class="form-select" id="{{ field.id }}" name="{{ field.id }}">
        <option value=""></option>
        {% if data %}<option value="{{ data }}" selected>…</option>{% endif %}
      </select>
    </div>
    {% if field.source in suffixes_by_kind %}
      <label class="btn">
        <i class="fa-solid fa-upload me-2" aria-hidden="true"></i>Upload
        <input class="visually-hidden" type="file" aria-label="Upload {{ field.label }}"
               accept="{{ suffixes_by_kind[field.source] | join(',') }}" data-max-megabytes="{{ max_megabytes_by_kind[field.source] }}">
      </label>
    {% endif %}
  </div>
  <div class="lookup-status" role="status"></div>
  <div class="scene"></div>
</div>
{% include "fields/form/_error.html" %}
