{% import "components.html" as ui with context %}
{{ ui.badge(data) }}
