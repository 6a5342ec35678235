{% if raw_obj.correct_index + 1 == field.number %}
  <span class="correct-option"><i class="fa-solid fa-circle-check" role="img" aria-label="Correct"></i> {{ data }}</span>
{% else %}
  {{ data }}
{% endif %}
