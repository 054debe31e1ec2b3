{% extends "legal/base.html" %}
{% block content %}
<section class="summary">
  <h2>Kurz gesagt</h2>
  <ul>
    <li>Cartlight ist für bis zu 20 Produkte kostenlos.</li>
    <li>Premium ist freiwillig und verlängert sich, bis du es im Store kündigst.</li>
    <li>Was du einträgst, gehört dir.</li>
  </ul>
</section>
<section>
  <h2>Das Angebot</h2>
  <p>Anbieter von Cartlight ist {{ operator }}. Mit der App bewertest du Produkte, hältst Preise fest
    und hast beides auf all deinen Geräten.</p>
  <p>Dafür brauchst du ein Konto. Behalte Passwort und Codes für dich, speichere nichts Rechtswidriges,
    störe den Dienst nicht und versuche nicht, auf fremde Konten zuzugreifen.</p>
</section>
<section>
  <h2>Premium</h2>
  <p>Premium hebt die Grenze von 20 Produkten auf und zeigt Bestpreis, Preisverlauf, Nährwerte, Zutaten
    und Bio-Siegel. Der App Store oder Google Play rechnet monatlich oder jährlich ab, zu dem Preis,
    den du vor dem Kauf siehst.</p>
  <p>Das Abo verlängert sich automatisch, wenn du es nicht spätestens 24 Stunden vor Ende der Laufzeit
    im Store kündigst. Auch Widerruf und Erstattung laufen über den Store. Endet Premium, kannst du
    alle Produkte weiter ansehen und bearbeiten. Neue kannst du anlegen, solange du weniger als 20 hast.</p>
  <p>Aus technischen Gründen fasst ein Konto höchstens 20.000 Produkte, 2.000 Tags, 100.000 Einkäufe
    und 2 GB Fotos.</p>
</section>
<section>
  <h2>Deine Inhalte</h2>
  <p>Deine Einträge und Fotos speichern wir nur, um dir Cartlight bereitzustellen.</p>
  <p>Trägst du ein Produkt zu Open Food Facts bei, stimmst du zu, dass Barcode, Name und Marke unter der
    <a href="https://opendatacommons.org/licenses/odbl/1-0/">Open Database License</a> und der
    <a href="https://opendatacommons.org/licenses/dbcl/1-0/">Database Contents License</a> und dein Foto
    unter <a href="https://creativecommons.org/licenses/by-sa/3.0/deed.de">CC BY-SA 3.0</a> ohne deinen
    Namen veröffentlicht werden. Trage nur Fotos bei, die du selbst gemacht hast. Einen Beitrag können
    wir nicht zurückholen.</p>
</section>
<section class="warning">
  <h2>Schau immer auf die Verpackung</h2>
  <p>Produktangaben stammen von <a href="https://de.openfoodfacts.org">Open Food Facts</a>, einer von
    Freiwilligen gepflegten Datenbank. Sie können unvollständig, veraltet oder falsch sein. Verlass dich
    bei Allergien und anderen Gesundheitsfragen nicht darauf.</p>
</section>
<section>
  <h2>Verfügbarkeit und Haftung</h2>
  <p>Die Synchronisierung kann unterbrochen sein, etwa bei Wartungen. Auf deinem Handy bleibt deine
    Sammlung währenddessen nutzbar. Wir haften nach den gesetzlichen Vorschriften. Deine
    Verbraucherrechte bleiben unberührt.</p>
</section>
<section>
  <h2>Ende der Nutzung</h2>
  <p>Du kannst jederzeit <a href="delete-account?lang=de">dein Konto löschen</a>. Bei schweren oder
    wiederholten Verstößen gegen diese Bedingungen dürfen wir ein Konto schließen.</p>
</section>
{% endblock %}
