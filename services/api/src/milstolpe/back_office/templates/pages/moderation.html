{% extends "layout.html" %}
{% import "components.html" as ui with context %}
{% set label_by_reason = {
  "spam": "Spam or advertising",
  "abuse": "Abuse or harassment",
  "privacy": "Personal information",
  "misleading": "Wrong or dangerous advice",
  "other": "Something else",
} %}

{% block header %}{{ ui.page_header(title, "Three reports hide a post. Those who reported a post that you restore cannot hide it again.") }}{% endblock %}

{% block content %}
  <div class="stack">
    {% for entry in entries %}
      {% set post = entry.post %}
      {% set is_thread = post.kind == "thread" %}
      <article class="card">
        <div class="card-body two-columns">
          <div class="stack gap-2">
            <div class="status-line mt-0">
              {{ ui.badge("Hidden" if post.hidden else "Reported") }}
              {% if entry.is_author_suspended %}{{ ui.badge("Suspended") }}{% endif %}
              {{ "@" ~ post.author.username if post.author else "Deleted account" }} ·
              {{ entry.thread.category | label }} · {{ post.created_at | instant }}
            </div>
            <h3 class="user-text mb-0">{{ "Reply in: " if not is_thread }}{{ entry.thread.title }}</h3>
            <div class="user-text">{{ post.body }}</div>
            {% if is_thread and entry.thread.photo_path %}<div>{{ ui.media(entry.thread.photo_path) }}</div>{% endif %}
          </div>
          {{ ui.report_list(entry.unresolved_reports, label_by_reason) }}
        </div>
        <div class="card-footer btn-list">
          {{ ui.post_button("/moderation/posts/" ~ post.id ~ "/restore", "Restore post" if post.hidden else "Keep post") }}
          {{ ui.confirm_button(
            "/moderation/posts/" ~ post.id ~ "/remove", "Remove post", "Remove this post?",
            ("The thread and all its replies are deleted." if is_thread else "The reply is deleted.") ~ " This cannot be undone.",
          ) }}
          {% if post.author and not entry.is_author_suspended %}
            {{ ui.confirm_button(
              "/moderation/authors/" ~ post.author_id ~ "/suspend", "Suspend author", "Suspend @" ~ post.author.username ~ "?",
              "They can read the forum, but neither post nor report, until you lift the suspension.",
            ) }}
          {% endif %}
        </div>
      </article>
    {% else %}
      <div class="card">
        {{ ui.empty_state("fa-solid fa-comments", "No posts are waiting", "Reported and hidden posts appear here, with their reasons.") }}
      </div>
    {% endfor %}
    {{ ui.queue_remainder(entries | length, total_count) }}
    {% if suspensions %}
      <section class="card">
        <div class="card-header"><h2>Suspended from the forum</h2></div>
        {% for suspension in suspensions %}
          <div class="card-row">
            <div class="flex-fill">
              <strong>@{{ suspension.user.username }}</strong>
              <span class="text-secondary ms-2">since {{ suspension.created_at | instant }}</span>
            </div>
            {{ ui.post_button("/moderation/authors/" ~ suspension.user_id ~ "/reinstate", "Lift suspension") }}
          </div>
        {% endfor %}
      </section>
    {% endif %}
  </div>
{% endblock %}
