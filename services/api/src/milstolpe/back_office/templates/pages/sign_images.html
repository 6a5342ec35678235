{% extends "layout.html" %}
{% import "components.html" as ui with context %}

{% block header %}
  {{ ui.page_header(title, "Load other artwork, such as Transportstyrelsen’s, for many signs at once.", base_path ~ "/signs/list", "Road signs") }}
{% endblock %}

{% block content %}
  <form class="card" method="post" enctype="multipart/form-data">
    <div class="card-body stack">
      {{ csrf_input(request) }}
      {{ ui.upload_errors(errors) }}
      {{ ui.file_input("Pictures, up to " ~ max_upload_megabytes ~ " MB in all", suffixes_by_kind.image, max_upload_megabytes) }}
      <ul class="mb-0 text-secondary">
        <li>Start each file’s name with the sign’s code: B1.svg, c31.png or A1-1.png.</li>
        <li>Signs without a file keep their picture.</li>
        <li>This changes the sign catalogue. Questions, chapters and exercises keep their own pictures.</li>
      </ul>
      <div><button class="btn btn-primary">Replace pictures</button></div>
    </div>
  </form>
{% endblock %}
