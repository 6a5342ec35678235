{% import "components.html" as ui with context %}
<div class="scene">
  {{ ui.media(data) }}
  {% for area in raw_obj.tap_areas if raw_obj.kind in ("tapOrder", "findHazard") %}
    <span class="tap-area" style="--x: {{ area.x }}; --y: {{ area.y }}; --radius: {{ area.radius }}" data-name="{{ area.id }}"></span>
  {% endfor %}
</div>
