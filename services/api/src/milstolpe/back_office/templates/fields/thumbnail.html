{% import "components.html" as ui with context %}
{{ ui.thumbnail(data) }}
