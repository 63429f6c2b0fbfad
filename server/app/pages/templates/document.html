{% set mark %}{% include "mark.svg" %}{% endset %}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ document.title }} · Umbral</title>
    <link rel="icon" href="data:image/svg+xml,{{ mark | urlencode }}" />
    <style>
      {% include "page.css" %}
      {% block styles %}{% endblock %}
    </style>
  </head>
  <body>
    <header>{{ mark }} Umbral</header>
    <main>
      {% block introduction %}
      <h1>{{ document.title }}</h1>
      <p class="summary">{{ document.summary.format(**placeholders) }}</p>
      <p class="caption">{{ texts.updated }}</p>
      {% endblock %}
      {% for section in document.sections %}
      <section class="card">
        <h2>{{ section.heading }}</h2>
        {% for paragraph in section.paragraphs %}
        <p>{{ paragraph.format(**placeholders) }}</p>
        {% endfor %}
        {% if section.list_items %}
        <ul>
          {% for list_item in section.list_items %}
          <li>{{ list_item.format(**placeholders) }}</li>
          {% endfor %}
        </ul>
        {% endif %}
      </section>
      {% endfor %}
      <section class="card">
        <h2>{{ texts.contact }}</h2>
        <p>
          {{ placeholders.operator_name }}<br />
          <a href="mailto:{{ placeholders.operator_email }}">{{ placeholders.operator_email }}</a>
        </p>
      </section>
    </main>
    <footer>
      <nav aria-label="{{ texts.pages_label }}">
        <a href="/legal/terms?locale={{ locale }}">{{ texts.terms.title }}</a>
        <a href="/legal/privacy?locale={{ locale }}">{{ texts.privacy.title }}</a>
        <a href="/legal/crisis-protocol?locale={{ locale }}">{{ texts.crisis_protocol.title }}</a>
        <a href="/delete-account?locale={{ locale }}">{{ texts.deletion.title }}</a>
      </nav>
      <nav class="languages" aria-label="{{ texts.languages_label }}">
        {% for language, language_texts in texts_by_locale.items() %}
        <a href="?locale={{ language }}" lang="{{ language }}" aria-current="{{ (language == locale) | lower }}">{{ language_texts.language_name }}</a>
        {% endfor %}
      </nav>
    </footer>
  </body>
</html>
