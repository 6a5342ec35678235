{% extends "views/content_detail.html" %}

{% block detail_before %}
  {% if obj.related.reports %}
    <section class="card">
      <div class="card-header justify-content-between">
        <h2>Reported by students</h2>
        {{ ui.post_button("/question-reports/" ~ obj.id ~ "/resolve", "Mark as handled") }}
      </div>
      <div class="card-body">{{ ui.report_list(obj.related.reports) }}</div>
    </section>
  {% endif %}
{% endblock %}
