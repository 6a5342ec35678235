{% extends "views/detail.html" %}

{% block status %}
  {{ ui.badge("Retired" if raw_obj.is_retired else "Published") }}
  {{ ui.badge(raw_obj.review_status | label) }}
  {% if raw_obj.reviewed_at %}
    <span>Reviewed by {{ raw_obj.reviewer_name }}, {{ raw_obj.reviewed_at | instant }}.</span>
  {% endif %}
  {% if raw_obj.edited_at %}
    <span>Edited here {{ raw_obj.edited_at | instant }}, so course updates leave it alone.</span>
  {% else %}
    <span>From the shipped course.</span>
  {% endif %}
{% endblock %}
