{% import "components.html" as ui with context %}
{{ ui.media(data) }}
