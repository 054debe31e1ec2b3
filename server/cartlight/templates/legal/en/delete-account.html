{% extends "legal/base.html" %}
{% block content %}
<section class="warning">
  <h2>Have Premium? Cancel it first</h2>
  <p>Deleting your account does not end a subscription. Cancel it in the
    <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>
</section>
<section>
  <h2>In the app</h2>
  <ol class="steps">
    <li>Open <strong>Settings</strong>.</li>
    <li>Tap <strong>Delete account</strong>.</li>
    <li>Confirm. This cannot be undone.</li>
  </ol>
</section>
<section>
  <h2>Without the app</h2>
  <p>Write to us from your account’s email address. We will ask you to confirm, then delete the
    account for you.</p>
  <a class="button" href="mailto:{{ settings.operator_email }}?subject={{ 'Delete my Cartlight account' | urlencode }}">Request deletion</a>
</section>
<section>
  <h2>What is deleted</h2>
  <p>Your products, ratings, notes, tags, purchases, photos, settings and sign-in details are removed
    from our server right away. Your other devices are signed out when they next connect, and a link
    to your Apple Account is ended.</p>
  <p>Copies can remain in backups until those are replaced. Contributions to Open Food Facts stay
    there, since they are not linked to you.</p>
</section>
{% endblock %}
