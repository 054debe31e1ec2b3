{% extends "legal/base.html" %}
{% block content %}
<section class="summary">
  <h2>Kurz gesagt</h2>
  <ul>
    <li>Deine Sammlung ist privat. Wir speichern sie, damit du sie auf all deinen Geräten hast.</li>
    <li>Wir zeigen keine Werbung, tracken dich nicht und verkaufen keine Daten.</li>
    <li>Du kannst jederzeit alles in der App löschen.</li>
  </ul>
</section>
<section>
  <h2>Wer verantwortlich ist</h2>
  <p>{{ operator }}. Bei Fragen zu deinen Daten schreib an {{ contact_link }}.</p>
</section>
<section>
  <h2>Was wir speichern</h2>
  <dl>
    <dt>Dein Konto</dt>
    <dd>Deine E-Mail-Adresse, den Zeitpunkt der Registrierung und, falls du ein Passwort festlegst,
      dessen Hash. Bei Google oder Apple die Kennung, die wir von dort erhalten. Bei Apple außerdem
      ein Token, mit dem wir die Verknüpfung aufheben, wenn du dein Konto löschst.</dd>
    <dt>Deine Sammlung</dt>
    <dd>Produkte mit Barcode, Angaben, Bewertung und Notizen, Tags sowie Einkäufe mit Geschäft, Preis,
      Menge und Datum, jeweils mit dem Zeitpunkt der Änderung.</dd>
    <dt>Deine Fotos</dt>
    <dd>Die Produktbilder, die du hinzufügst, ohne Standort- und Kameradaten.</dd>
    <dt>Deine Einstellungen</dt>
    <dd>Sprache, Währung und ob du Daten beiträgst, dazu deine bisherigen Beiträge.</dd>
    <dt>Deine Anmeldungen</dt>
    <dd>Eine Sitzung je angemeldetem Gerät und einen Hash des zuletzt gesendeten Codes.</dd>
  </dl>
  <p>Diese Daten brauchen wir, um dir Cartlight bereitzustellen (Art. 6 Abs. 1 lit. b DSGVO). Unser
    Server sieht außerdem deine IP-Adresse. Er nutzt sie, um Anmeldeversuche zu begrenzen und
    Missbrauch zu verhindern (Art. 6 Abs. 1 lit. f DSGVO).</p>
</section>
<section>
  <h2>Wer sonst Daten erhält</h2>
  <dl>
    <dt>Open Food Facts, bei der Suche</dt>
    <dd>Dein Handy fragt neue Barcodes direkt bei Open Food Facts ab und lädt Produktbilder von dort.
      Übertragen werden der Barcode, die Sprache der App und deine IP-Adresse.</dd>
    <dt>Open Food Facts, wenn du beiträgst</dt>
    <dd>Nur wenn du Beiträge einschaltest und ein Produkt bestätigst, sendet unser Server Barcode, Name,
      Marke und dein Foto, ohne Angaben zu dir. Diese Daten werden öffentlich. Schaltest du Beiträge
      aus, widerrufst du deine Einwilligung (Art. 6 Abs. 1 lit. a DSGVO) für die Zukunft.</dd>
    <dt>Google und Apple</dt>
    <dd>Meldest du dich über einen der beiden an, erfährt er, dass du Cartlight nutzt. Premium wird über
      ihre Stores abgerechnet. Unser Server erhält keine Zahlungsdaten.</dd>
    <dt>Der Barcode-Scanner</dt>
    <dd>Das Kamerabild wird auf deinem Handy ausgewertet und nicht übertragen. Dafür nutzt die App
      ML Kit von Google, das Geräte- und Leistungsdaten an Google senden kann.</dd>
    <dt>Unsere Dienstleister</dt>
    <dd>Wer unseren Server betreibt und unsere E-Mails zustellt, verarbeitet Daten in unserem Auftrag.</dd>
  </dl>
</section>
<section>
  <h2>Wie lange wir speichern</h2>
  <ul>
    <li>Konto und Sammlung bleiben, bis du sie löschst. Von einem gelöschten Eintrag bleiben nur eine
      zufällige Kennung und der Zeitpunkt, damit ihn auch deine anderen Geräte entfernen.</li>
    <li>Ein Foto löschen wir in der Regel, sobald du es entfernst, spätestens nach etwa 90 Tagen.</li>
    <li>Eine Sitzung endet mit der Abmeldung oder nach 180 Tagen ohne Nutzung.</li>
    <li>Codes löschen wir binnen drei Stunden. Zähler für Anmeldeversuche verfallen mit ihrer Frist.</li>
    <li>In Sicherungskopien können gelöschte Daten verbleiben, bis diese ersetzt werden.</li>
  </ul>
</section>
<section>
  <h2>Deine Rechte</h2>
  <p>Du hast das Recht auf Auskunft, Berichtigung, Einschränkung, Datenübertragbarkeit,
    <a href="delete-account?lang=de">Löschung</a> und Widerspruch. Außerdem kannst du dich bei einer
    Datenschutzbehörde beschweren.</p>
</section>
{% endblock %}
