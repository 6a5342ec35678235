<fieldset class="card" aria-label="{{ legend }} section" {% if widget.variants %}data-variants="{{ widget.variants | join(' ') }}"{% endif %}>
  <div class="card-body pb-1">
    <div class="mb-3">
      <h2>{{ legend }}</h2>
      {% if widget.hint %}<small class="form-hint">{{ widget.hint }}</small>{% endif %}
    </div>
    {% for child_html in children_html %}{{ child_html }}{% endfor %}
  </div>
</fieldset>
