{% extends "document.html" %}

{% block styles %}{% include "form.css" %}{% endblock %}

{% block introduction %}
{% set error_attributes %}{% if error_text %}aria-invalid="true" aria-describedby="error"{% endif %}{% endset %}
{% set error_message %}
  {% if error_text %}<p id="error" class="error" role="alert">{{ error_text }}</p>{% endif %}
{% endset %}

{% if step == "deleted" %}
<h1>{{ document.deleted_title }}</h1>
<p class="summary">{{ document.deleted.format(email=email) }}</p>
{% else %}
<h1>{{ document.title }}</h1>
<p class="summary">{{ document.summary }}</p>
<form class="card" method="post" action="/delete-account?locale={{ locale }}">
  {% if step == "email" %}
  <label for="email">{{ document.email_label }}</label>
  <input id="email" name="email" value="{{ email }}" inputmode="email" autocomplete="email"
    autocapitalize="none" spellcheck="false" required {{ error_attributes }} />
  {{ error_message }}
  <button name="action" value="send_code">{{ document.send_code }}</button>
  {% else %}
  <p>{{ document.code_sent.format(email=email) }}</p>
  <input type="hidden" name="email" value="{{ email }}" />
  <label for="code">{{ document.code_label }}</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus
    {{ error_attributes }} />
  {{ error_message }}
  <button class="danger" name="action" value="delete">{{ document.confirm }}</button>
  <button class="secondary" name="action" value="send_code" formnovalidate>{{ document.resend_code }}</button>
  <a href="/delete-account?locale={{ locale }}">{{ document.change_email }}</a>
  {% endif %}
</form>
{% endif %}
{% endblock %}
