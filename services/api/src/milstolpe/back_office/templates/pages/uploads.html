{% extends "layout.html" %}
{% import "components.html" as ui with context %}

{% block header %}
  {{ ui.page_header(title, "A file keeps its name, by which you find it in forms and spreadsheets.", base_path ~ "/media/list", "Media") }}
{% endblock %}

{% block content %}
  <form class="card" method="post" enctype="multipart/form-data">
    <div class="card-body stack">
      {{ csrf_input(request) }}
      {{ ui.upload_errors(errors) }}
      {{ ui.file_input("Files, up to " ~ max_upload_megabytes ~ " MB in all", suffixes_by_kind.values() | sum(start=()), max_upload_megabytes) }}
      <dl class="detail-row">
        {% for kind, suffixes in suffixes_by_kind.items() %}
          <div><dt>{{ kind | label }}, up to {{ max_megabytes_by_kind[kind] }} MB</dt><dd>{{ suffixes | join(" ") }}</dd></div>
        {% endfor %}
      </dl>
      <small class="form-hint">Export films as H.264 with AAC sound, which all phones play.</small>
      <div><button class="btn btn-primary">Upload</button></div>
    </div>
  </form>
{% endblock %}
