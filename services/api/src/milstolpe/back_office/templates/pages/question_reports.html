{% extends "layout.html" %}
{% import "components.html" as ui with context %}

{% block header %}{{ ui.page_header(title, "Questions that students think are faulty, oldest first.") }}{% endblock %}

{% block content %}
  <div class="stack">
    {% for question, reports in reports_by_question.items() %}
      <article class="card">
        <div class="card-body two-columns">
          <div class="d-flex align-items-start gap-3">
            {% if question.image_path %}{{ ui.thumbnail(question.image_path) }}{% endif %}
            <div>
              <h3 class="mb-2">{{ question.text_sv }} {% if question.is_retired %}{{ ui.badge("Retired") }}{% endif %}</h3>
              <ol class="mb-0 ps-3 text-secondary">
                {% for option in question.options_sv %}
                  {% set is_correct = loop.index0 == question.correct_index %}
                  <li class="{{ 'correct-option' if is_correct }}">
                    {{ option }} {% if is_correct %}<i class="fa-solid fa-circle-check" role="img" aria-label="Correct"></i>{% endif %}
                  </li>
                {% endfor %}
              </ol>
            </div>
          </div>
          {{ ui.report_list(reports) }}
        </div>
        <div class="card-footer btn-list">
          <a class="btn" href="{{ base_path }}/questions/edit?pk={{ question.id }}&_origin={{ request.url.path }}">Edit question</a>
          <a class="btn" href="{{ base_path }}/questions/detail?pk={{ question.id }}">Open</a>
          <div class="ms-auto">{{ ui.post_button("/question-reports/" ~ question.id ~ "/resolve", "Mark as handled") }}</div>
        </div>
      </article>
    {% else %}
      <div class="card">
        {{ ui.empty_state("fa-solid fa-flag", "No reports are waiting", "When a student reports a question from its explanation, it appears here.") }}
      </div>
    {% endfor %}
    {{ ui.queue_remainder(reports_by_question | length, total_count) }}
  </div>
{% endblock %}
