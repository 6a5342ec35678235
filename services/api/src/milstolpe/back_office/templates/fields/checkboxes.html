<div class="pt-2 {{ 'is-invalid' if error }}" role="group" aria-label="{{ field.label }}">
  {% for value, label in field.choices %}
    <label class="form-check form-check-inline">
      <input class="form-check-input" type="checkbox" name="{{ field.id }}" value="{{ value }}" {{ "checked" if value in (data or []) }}>
      <span class="form-check-label">{{ label }}</span>
    </label>
  {% endfor %}
  {% if field.help_text %}<small class="form-hint">{{ field.help_text }}</small>{% endif %}
</div>
{% include "fields/form/_error.html" %}
