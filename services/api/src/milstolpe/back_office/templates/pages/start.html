{% extends "layout.html" %}
{% import "components.html" as ui with context %}

{% macro count_card(count, label, icon, path, needs_attention) %}
  <a class="card count-card {{ 'needs-attention' if needs_attention and count }}" href="{{ base_path }}{{ path }}">
    <span class="icon-tile"><i class="fa-solid {{ icon }}" aria-hidden="true"></i></span>
    <span><span class="count">{{ count }}</span><span class="eyebrow">{{ label }}</span></span>
  </a>
{% endmacro %}

{% block header %}
  {{ ui.page_header("Hi, " ~ request.state.editor.name.split()[0], "What you save here reaches phones the next time they check for updates.") }}
{% endblock %}

{% block content %}
  <div class="stack">
    <div class="count-cards">
      {{ count_card(unreviewed_count, "Awaiting review", "fa-clipboard-check", "/#review", true) }}
      {{ count_card(reported_question_count, "Reported questions", "fa-flag", "/question-reports", true) }}
      {{ count_card(queued_post_count, "Posts to moderate", "fa-comments", "/moderation", true) }}
      {{ count_card(school_count, "Member schools", "fa-school", "/schools/list", false) }}
    </div>
    <section class="card" id="review">
      <div class="card-header"><h2>Review of published content</h2></div>
      <div class="table-responsive">
        <table class="table table-vcenter card-table">
          <thead>
            <tr>
              <th>Content</th>
              <th class="number">Awaits review</th>
              <th class="number">Changes requested</th>
              <th class="number">Approved</th>
              <th class="w-25">Progress</th>
            </tr>
          </thead>
          <tbody>
            {% for view, counts in counts_by_view.items() %}
              {% set url = base_path ~ "/" ~ view.key ~ "/list" %}
              <tr>
                <td><a class="menu-link" href="{{ url }}"><i class="{{ view.icon }}" aria-hidden="true"></i>{{ view.menu_label }}</a></td>
                {% for status in ["unreviewed", "changesRequested", "approved"] %}
                  <td class="number">
                    {% if counts[status] %}
                      <a href="{{ url }}?filter=review_status__is={{ status }}+AND+is_retired__is=False">{{ counts[status] }}</a>
                    {% else %}
                      <span class="text-secondary">–</span>
                    {% endif %}
                  </td>
                {% endfor %}
                <td><progress class="progress" aria-label="Approved {{ view.menu_label | lower }}" value="{{ counts['approved'] }}" max="{{ counts.total() or 1 }}"></progress></td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
    </section>
  </div>
{% endblock %}
