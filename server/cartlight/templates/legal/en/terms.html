{% extends "legal/base.html" %}
{% block content %}
<section class="summary">
  <h2>In short</h2>
  <ul>
    <li>Cartlight is free for up to 20 products.</li>
    <li>Premium is optional, and renews until you cancel it in your app store.</li>
    <li>What you enter stays yours.</li>
  </ul>
</section>
<section>
  <h2>The service</h2>
  <p>Cartlight is provided by {{ operator }}. It lets you rate products, record what you paid and keep
    both in sync across your devices.</p>
  <p>You need an account. Keep your password and codes to yourself, store nothing unlawful, and do not
    disrupt the service or try to access other people’s accounts.</p>
</section>
<section>
  <h2>Premium</h2>
  <p>Premium lifts the limit of 20 products and shows best prices, price history, nutrition,
    ingredients and organic labels. The App Store or Google Play bills it monthly or yearly, at the
    price shown before you buy.</p>
  <p>It renews automatically unless you cancel it in the store at least 24 hours before the period
    ends. The store also handles withdrawals and refunds. When Premium ends, you can still see and
    edit all your products, and add new ones while you have fewer than 20.</p>
  <p>For technical reasons, an account holds at most 20,000 products, 2,000 tags, 100,000 purchases
    and 2 GB of photos.</p>
</section>
<section>
  <h2>Your content</h2>
  <p>We store your entries and photos only to provide Cartlight to you.</p>
  <p>If you contribute a product to Open Food Facts, you agree that its barcode, name and brand are
    published under the <a href="https://opendatacommons.org/licenses/odbl/1-0/">Open Database
    License</a> and the <a href="https://opendatacommons.org/licenses/dbcl/1-0/">Database Contents
    License</a>, and your photo under <a href="https://creativecommons.org/licenses/by-sa/3.0/">CC
    BY-SA 3.0</a>, without naming you. Contribute only photos that you took yourself. We cannot recall
    a contribution.</p>
</section>
<section class="warning">
  <h2>Always check the packaging</h2>
  <p>Product details come from <a href="https://world.openfoodfacts.org">Open Food Facts</a>, a
    database kept by volunteers. They can be incomplete, outdated or wrong. Do not rely on them for
    allergies or other health decisions.</p>
</section>
<section>
  <h2>Availability and liability</h2>
  <p>Sync can be interrupted, for example during maintenance. Your collection stays usable on your
    phone meanwhile. We are liable as the law provides, and these terms do not limit your rights as a
    consumer.</p>
</section>
<section>
  <h2>Ending the agreement</h2>
  <p>You can <a href="delete-account?lang=en">delete your account</a> at any time. We may close an
    account that seriously or repeatedly breaks these terms.</p>
</section>
{% endblock %}
