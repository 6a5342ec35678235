{% extends "views/content_detail.html" %}
{% import "components.html" as ui with context %}

{% macro captioned_picture(path, caption) %}
  <div class="d-flex align-items-center gap-3 mt-2">{{ ui.thumbnail(path) }}{{ caption }}</div>
{% endmacro %}

{% macro translation(chapter_block, locale) %}
  <div lang="{{ locale }}">
    {% if chapter_block["heading_" ~ locale] %}<h3 class="mb-1">{{ chapter_block["heading_" ~ locale] }}</h3>{% endif %}
    {% if chapter_block.type == "text" %}
      <div class="user-text">{{ chapter_block["body_" ~ locale] }}</div>
      {{ captioned_picture(chapter_block.image_path, chapter_block["caption_" ~ locale]) if chapter_block.image_path }}
    {% else %}
      {% for step in chapter_block.steps %}{{ captioned_picture(step.image_path, step["caption_" ~ locale]) }}{% endfor %}
    {% endif %}
  </div>
{% endmacro %}

{% block status %}
  {{ super() }}
  {% for key in ["questions", "exercises", "films"] %}
    <a href="{{ base_path }}/{{ key }}/list?filter=chapter_id__is={{ obj.id }}">Its {{ key }}</a>
  {% endfor %}
{% endblock %}

{% block detail_after %}
  <section class="card">
    <div class="card-header justify-content-between">
      <h2>Blocks</h2>
      <a class="btn" href="{{ create_url(request, 'blocks') }}&chapter_id={{ obj.id }}">
        <i class="fa-solid fa-plus me-2" aria-hidden="true"></i>Add block
      </a>
    </div>
    {% for chapter_block, film, exercise in obj.related.blocks %}
      {% set path = "/blocks/" ~ chapter_block.id %}
      {% set item = film or exercise %}
      <article class="card-row d-block" id="block-{{ chapter_block.id }}">
        <div class="status-line mt-0 mb-1">
          <span class="eyebrow">{{ loop.index }} · {{ chapter_block.type | label }}</span>
          {% if chapter_block.style != "body" %}{{ ui.badge(chapter_block.style | label) }}{% endif %}
          {% for category in chapter_block.categories %}{{ ui.badge(category | capitalize) }}{% endfor %}
          {% if chapter_block.audio_path_sv or chapter_block.audio_path_en %}{{ ui.badge("Recorded") }}{% endif %}
          {% if item and item.is_retired %}{{ ui.badge("Retired") }}{% endif %}
          {% if item and item.chapter_id != raw_obj.id %}{{ ui.badge("Not shown: moved to another chapter") }}{% endif %}
          <div class="btn-list ms-auto">
            <a class="btn" href="{{ edit_url(request, 'blocks', chapter_block.id) }}">Edit block</a>
            {{ ui.post_button(path ~ "/move-up", "Move up", icon="fa-solid fa-arrow-up", is_disabled=loop.first) }}
            {{ ui.post_button(path ~ "/move-down", "Move down", icon="fa-solid fa-arrow-down", is_disabled=loop.last) }}
            {{ ui.confirm_button(path ~ "/delete", "Delete", "Delete this block?", "This cannot be undone. A film or an exercise that it shows is kept.", icon="fa-solid fa-trash") }}
          </div>
        </div>
        {% if film %}
          <a href="{{ detail_url(request, 'films', film.id) }}">{{ captioned_picture(film.poster_path, film.title_sv) }}</a>
        {% elif exercise %}
          <a href="{{ detail_url(request, 'exercises', exercise.id) }}">{{ exercise.prompt_sv }}</a>
        {% elif chapter_block.game %}
          {{ chapter_block.game | label }}
        {% else %}
          <div class="two-columns">{{ translation(chapter_block, "sv") }}{{ translation(chapter_block, "en") }}</div>
        {% endif %}
      </article>
    {% else %}
      {{ ui.empty_state("fa-solid fa-paragraph", "No blocks yet", "Add text, an image series, a film, an exercise or a game.") }}
    {% endfor %}
  </section>
{% endblock %}
