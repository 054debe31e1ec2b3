{% extends "legal/base.html" %}
{% block content %}
<section class="warning">
  <h2>Du hast Premium? Kündige es zuerst</h2>
  <p>Ein Abo läuft weiter, auch wenn du dein Konto löschst. Kündige es im
    <a href="https://apps.apple.com/account/subscriptions">App Store</a> oder bei
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>
</section>
<section>
  <h2>In der App</h2>
  <ol class="steps">
    <li>Öffne die <strong>Einstellungen</strong>.</li>
    <li>Tippe auf <strong>Konto löschen</strong>.</li>
    <li>Bestätige. Das lässt sich nicht rückgängig machen.</li>
  </ol>
</section>
<section>
  <h2>Ohne die App</h2>
  <p>Schreib uns von der E-Mail-Adresse deines Kontos. Wir bitten dich um eine Bestätigung und löschen
    das Konto dann für dich.</p>
  <a class="button" href="mailto:{{ settings.operator_email }}?subject={{ 'Mein Cartlight-Konto löschen' | urlencode }}">Löschung anfordern</a>
</section>
<section>
  <h2>Was gelöscht wird</h2>
  <p>Deine Produkte, Bewertungen, Notizen, Tags, Einkäufe, Fotos, Einstellungen und Anmeldedaten
    entfernen wir sofort von unserem Server. Deine anderen Geräte werden abgemeldet, sobald sie sich
    wieder verbinden. Eine Verknüpfung mit deinem Apple Account heben wir auf.</p>
  <p>In Sicherungskopien können Daten verbleiben, bis diese ersetzt werden. Beiträge zu Open Food Facts
    bleiben dort erhalten, da sie nicht mit dir verknüpft sind.</p>
</section>
{% endblock %}
