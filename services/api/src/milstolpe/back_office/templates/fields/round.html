{% import "components.html" as ui with context %}
<div class="scene">
  {{ ui.media(data) }}
  {% for road_user in raw_obj.road_users %}
    {% set start = road_user.path[0] %}
    {% set position = "--x: " ~ start.x ~ "; --y: " ~ start.y %}
    <img class="sprite" alt="" src="{{ ui.file_url(road_user.sprite_path) }}"
         style="{{ position }}; --width: {{ road_user.width }}; --heading: {{ start.heading }}deg">
    <span class="tap-area" style="{{ position }}; --radius: 0.07" data-name="{{ road_user.id }}"></span>
  {% endfor %}
</div>
