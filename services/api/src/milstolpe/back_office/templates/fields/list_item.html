<div class="list-item-fields">
  {% for field in field.fields %}
    <div {{ "hidden" if field.input_type == "hidden" }}>
      {% include field.label_template %}
      {% with data = data[field.name] if data else none, error = error.get(field.name) if error else none %}
        {% include field.form_template %}
      {% endwith %}
    </div>
  {% endfor %}
</div>
