{% extends "views/detail.html" %}

{% block status %}
  {{ ui.badge("Member" if raw_obj.is_member else "Ended") }}
  <span>Enrolled students: {{ obj.related.student_count }}.</span>
  <a href="{{ base_path }}/access-codes?q={{ (raw_obj.name ~ ' ' ~ raw_obj.town) | urlencode }}">Its access codes</a>
{% endblock %}

{% block detail_after %}
  {% set invitations_path = "/schools/" ~ obj.id ~ "/invitations" %}
  <section class="card">
    <div class="card-header"><h2>Staff</h2></div>
    {% for user in obj.related.staff %}
      <div class="card-row">
        <div class="flex-fill"><strong>{{ user.display_name }}</strong> <span class="text-secondary ms-2">{{ user.email }}</span></div>
        {{ ui.badge(user.role | label) }}
      </div>
    {% endfor %}
    {% for invitation, is_expired in obj.related.invitations %}
      <div class="card-row">
        <div class="flex-fill">
          <strong>{{ invitation.email }}</strong>
          <span class="text-secondary ms-2">{{ invitation.role | label }}, code valid until {{ invitation.expires_at | instant }}</span>
        </div>
        {{ ui.badge("Expired" if is_expired else "Invited") }}
        {{ ui.confirm_button(invitations_path ~ "/" ~ invitation.id ~ "/revoke", "Revoke", "Revoke this invitation?", "Its code stops working.") }}
      </div>
    {% endfor %}
    <form class="card-body stack" method="post" action="{{ base_path }}{{ invitations_path }}">
      {{ csrf_input(request) }}
      <div>
        <h3 class="mb-1">{{ "Invite another admin" if obj.related.staff else "Invite the first admin" }}</h3>
        <small class="form-hint">They get a code by e-mail, enter it in the app, and then invite their own instructors.</small>
      </div>
      <div class="inline-fields">
        <div class="flex-fill">
          <label class="form-label" for="email">Admin’s e-mail</label>
          <input class="form-control" id="email" name="email" type="email" required>
        </div>
        <div>
          <label class="form-label" for="locale">Language</label>
          <select class="form-select" id="locale" name="locale">
            <option value="sv">Swedish</option>
            <option value="en">English</option>
          </select>
        </div>
        <button class="btn">Send invitation</button>
      </div>
    </form>
  </section>
{% endblock %}
