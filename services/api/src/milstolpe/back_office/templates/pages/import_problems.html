<div class="notice danger" role="alert">
  <strong>Nothing was imported.</strong> Correct the file and choose it again.
  <ul>{% for problem in problems %}<li class="user-text">{{ problem }}</li>{% endfor %}</ul>
</div>
