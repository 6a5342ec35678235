{% macro brand() %}
  <img src="{{ static_url(request, 'back-office/logo.svg') }}" alt="" width="40" height="40">
  <span><span class="brand-name">Milstolpe</span><span class="eyebrow">Back office</span></span>
{% endmacro %}

{# The caller's content is the page's buttons. #}
{% macro page_header(heading, description="", back_url=none, back_label="Back") %}
  <div class="page-heading">
    <div>
      {% if back_url %}
        <a class="eyebrow" href="{{ back_url }}"><i class="fa-solid fa-chevron-left" aria-hidden="true"></i> {{ back_label }}</a>
      {% endif %}
      <h1 class="{{ 'is-long' if heading | length > 40 }}">{{ heading }}</h1>
      {% if description %}<p>{{ description }}</p>{% endif %}
    </div>
    {% if caller %}<div class="btn-list">{{ caller() }}</div>{% endif %}
  </div>
{% endmacro %}

{% macro empty_state(icon, heading, message) %}
  <div class="empty-state">
    <span class="icon-tile"><i class="{{ icon }}" aria-hidden="true"></i></span>
    <h2>{{ heading }}</h2>
    <p>{{ message }}</p>
    {% if caller %}{{ caller() }}{% endif %}
  </div>
{% endmacro %}

{% macro badge(text) %}
  {% set tone_by_text = {
    "Approved": "success", "Member": "success", "New": "success",
    "Awaits review": "accent", "Reported": "accent", "Invited": "accent", "Changed": "accent",
    "Changes requested": "warning", "Expired": "warning", "Suspended": "warning",
    "Retired": "danger", "Ended": "danger", "Hidden": "danger",
    "Free": "info", "School admin": "info",
  } %}
  <span class="status-tag {{ tone_by_text.get(text, '') }}">{{ text }}</span>
{% endmacro %}

{% macro file_url(path) %}{{ base_path }}/files{{ path }}{% endmacro %}

{% macro media(path) %}
  {% if path.endswith(suffixes_by_kind.video) %}
    <video class="preview" controls preload="metadata" src="{{ file_url(path) }}"></video>
  {% elif path.endswith(suffixes_by_kind.audio) %}
    <audio controls preload="metadata" src="{{ file_url(path) }}"></audio>
  {% else %}
    <img class="preview" alt="Preview" src="{{ file_url(path) }}">
  {% endif %}
{% endmacro %}

{% macro thumbnail(path) %}
  {% if path.endswith(suffixes_by_kind.image) %}
    <img class="thumbnail" alt="" loading="lazy" src="{{ file_url(path) }}">
  {% else %}
    <span class="icon-tile">
      <i class="fa-solid {{ 'fa-film' if path.endswith(suffixes_by_kind.video) else 'fa-volume-high' }}" aria-hidden="true"></i>
    </span>
  {% endif %}
{% endmacro %}

{# With `icon`, the label is read only by screen readers. #}
{% macro button_content(label, icon) %}
  {% if icon %}<i class="{{ icon }}" aria-hidden="true"></i>{% endif %}
  <span class="{{ 'visually-hidden' if icon }}">{{ label }}</span>
{% endmacro %}

{% macro post_button(path, label, class="", icon=none, is_disabled=false) %}
  <form method="post" action="{{ base_path }}{{ path }}">
    {{ csrf_input(request) }}
    <button class="btn {{ class }} {{ 'btn-icon' if icon }}" {{ "disabled" if is_disabled }}>{{ button_content(label, icon) }}</button>
  </form>
{% endmacro %}

{% macro confirm_button(path, label, question, consequence, icon=none) %}
  <button type="button" class="btn {{ 'btn-icon' if icon }}" data-opens-dialog>{{ button_content(label, icon) }}</button>
  <dialog aria-label="{{ question }}">
    <h2>{{ question }}</h2>
    <p>{{ consequence }}</p>
    <div class="btn-list justify-content-end">
      <form method="dialog"><button class="btn">Cancel</button></form>
      {{ post_button(path, label, "btn-danger") }}
    </div>
  </dialog>
{% endmacro %}

{% macro file_input(label, suffixes, max_megabytes, is_multiple=true) %}
  <div>
    <label class="form-label" for="files">{{ label }}</label>
    <input class="form-control file-input" id="files" name="files" type="file" required {{ "multiple" if is_multiple }}
           accept="{{ suffixes | join(',') }}" data-max-megabytes="{{ max_megabytes }}">
  </div>
{% endmacro %}

{% macro upload_errors(errors) %}
  {% if errors %}
    <div class="notice danger" role="alert">
      <strong>Nothing was saved.</strong> Correct these files and choose all of them again.
      <ul>{% for name, message in errors.items() %}<li>{{ name }}: {{ message }}</li>{% endfor %}</ul>
    </div>
  {% endif %}
{% endmacro %}

{% macro report_list(reports, label_by_reason={}) %}
  <ul class="report-list">
    {% for report in reports %}
      <li>
        <span class="user-text">{{ label_by_reason.get(report.reason, report.reason) }}</span>
        <small>{{ report.created_at | instant }}</small>
      </li>
    {% endfor %}
  </ul>
{% endmacro %}

{% macro queue_remainder(shown_count, total_count) %}
  {% if total_count > shown_count %}
    <p class="text-secondary">Showing {{ shown_count }} of {{ total_count }}. The others follow as you handle these.</p>
  {% endif %}
{% endmacro %}
