{% extends "legal/base.html" %}
{% block content %}
<section class="summary">
  <h2>In short</h2>
  <ul>
    <li>Your collection is private. We store it so that you have it on all your devices.</li>
    <li>We show no ads, do not track you and sell no data.</li>
    <li>You can delete everything in the app at any time.</li>
  </ul>
</section>
<section>
  <h2>Who is responsible</h2>
  <p>{{ operator }}. For questions about your data, write to {{ contact_link }}.</p>
</section>
<section>
  <h2>What we store</h2>
  <dl>
    <dt>Your account</dt>
    <dd>Your email address, when you joined and, if you set a password, a hash of it. With Google or
      Apple, the identifier that they give us. With Apple, also a token that lets us end the link
      when you delete your account.</dd>
    <dt>Your collection</dt>
    <dd>Products with their barcodes, details, ratings and notes; tags; purchases with store, price,
      quantity and date; and when you changed each.</dd>
    <dt>Your photos</dt>
    <dd>The product pictures that you add, without location or camera details.</dd>
    <dt>Your settings</dt>
    <dd>Language, currency and whether you contribute, along with what you contributed.</dd>
    <dt>Your sign-ins</dt>
    <dd>A session for each signed-in device, and a hash of the latest code that we emailed you.</dd>
  </dl>
  <p>We need this data to provide Cartlight (Art. 6(1)(b) GDPR). Our server also sees your IP
    address, and uses it to limit sign-in attempts and prevent abuse (Art. 6(1)(f) GDPR).</p>
</section>
<section>
  <h2>Who else receives data</h2>
  <dl>
    <dt>Open Food Facts, for lookups</dt>
    <dd>Your phone asks Open Food Facts directly about a new barcode and loads product pictures from
      there. It receives the barcode, the app’s language and your IP address.</dd>
    <dt>Open Food Facts, if you contribute</dt>
    <dd>Only when you turn contributions on and confirm a product, our server sends its barcode, name,
      brand and your photo, without anything that identifies you. They become public. Turning the
      setting off withdraws your consent (Art. 6(1)(a) GDPR) for the future.</dd>
    <dt>Google and Apple</dt>
    <dd>If you sign in with one of them, it learns that you use Cartlight. Their stores bill Premium;
      our server receives no payment details.</dd>
    <dt>The barcode scanner</dt>
    <dd>Camera images are analysed on your phone and not sent anywhere. This uses Google’s
      ML Kit, which can send device and performance data to Google.</dd>
    <dt>Our service providers</dt>
    <dd>The companies that host our server and deliver our emails process data on our behalf.</dd>
  </dl>
</section>
<section>
  <h2>How long we keep it</h2>
  <ul>
    <li>Your account and collection stay until you delete them. Of a deleted entry, only a random
      identifier and the time remain, so that your other devices remove it too.</li>
    <li>A photo is normally deleted as soon as you remove it, and after about 90 days at the latest.</li>
    <li>A session ends when you sign out, or after 180 days without use.</li>
    <li>Codes are deleted within three hours. Counters of sign-in attempts expire with their limit.</li>
    <li>Deleted data can remain in backups until those are replaced.</li>
  </ul>
</section>
<section>
  <h2>Your rights</h2>
  <p>You can ask for a copy of your data, have it corrected, restricted, transferred or
    <a href="delete-account?lang=en">deleted</a>, and object to its use. You can also complain to a
    data protection authority.</p>
</section>
{% endblock %}
