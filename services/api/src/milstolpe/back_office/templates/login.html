{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% set title = "Sign in" %}

{% block body %}
  <main class="centered-page">
    <div class="brand">{{ ui.brand() }}</div>
    <form class="card" method="post">
      <div class="card-body stack">
        {{ csrf_input(request) }}
        {{ ui.page_header("Sign in", "For the association’s editors. Students and schools use the app.") }}
        {% if error %}<div class="notice danger" role="alert">{{ error }}</div>{% endif %}
        <div>
          <label class="form-label" for="username">E-mail</label>
          <input class="form-control" id="username" name="username" inputmode="email" autocomplete="username"
                 required autofocus value="{{ request.state.entered_email }}">
        </div>
        <div>
          <label class="form-label" for="password">Password</label>
          <input class="form-control" id="password" name="password" type="password" autocomplete="current-password" required>
        </div>
        <button class="btn btn-primary">Sign in</button>
        <small class="form-hint">Forgot your password? Whoever runs the server can set a new one.</small>
      </div>
    </form>
  </main>
{% endblock %}
