{% set titles = {
  "de": {"privacy": "Datenschutz", "terms": "Nutzungsbedingungen", "delete-account": "Konto löschen"},
  "en": {"privacy": "Privacy policy", "terms": "Terms of use", "delete-account": "Delete your account"},
}[language] -%}
{% set operator = settings.operator_name ~ ", " ~ settings.operator_address -%}
{% set contact_link %}<a href="mailto:{{ settings.operator_email }}">{{ settings.operator_email }}</a>{% endset -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ titles[page] }} · Cartlight</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='legal.css') }}">
  </head>
  <body>
    <header>
      <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="40" height="40">
      <strong>Cartlight</strong>
      {% if language == "de" %}
        <a class="chip" href="?lang=en" lang="en" hreflang="en">English</a>
      {% else %}
        <a class="chip" href="?lang=de" lang="de" hreflang="de">Deutsch</a>
      {% endif %}
    </header>
    <main>
      <h1>{{ titles[page] }}</h1>
      {% block content scoped %}{% endblock %}
    </main>
    <footer>
      <nav>
        {% for linked_page, title in titles.items() %}
          <a class="chip" href="{{ url_for('.get_legal_page', page=linked_page, lang=language) }}"
            {%- if linked_page == page %} aria-current="page"{% endif %}>{{ title }}</a>
        {% endfor %}
      </nav>
      <address>{{ operator }}<br>{{ contact_link }}</address>
    </footer>
  </body>
</html>
