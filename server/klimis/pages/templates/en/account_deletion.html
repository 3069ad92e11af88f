{% extends "base.html" %}
{% block title %}{{ t("page.account_deletion") }}{% endblock %}
{% block content %}
<section class="card">
  <h2>In the Klimis app</h2>
  <ol>
    <li>Open <strong>More</strong>. Barbers tap the <strong>Account</strong> button at the top.</li>
    <li>Tap <strong>Delete account</strong>.</li>
    <li>Enter your password and confirm.</li>
  </ol>
</section>
<section class="card">
  <h2>Without the app</h2>
  <p>If you cannot sign in, write to {{ operator.name }} at <a href="mailto:{{ operator.email }}">{{ operator.email }}</a> from your account's e-mail address. Never send your password.</p>
</section>
<section class="card">
  <h2>What happens to your data</h2>
  <dl>
    <dt>Removed at once</dt>
    <dd>Your e-mail address, your password and the positions of your clock-ins.</dd>
    <dt>Kept by the barbershop</dt>
    <dd>Your name on its sales, attendance and payslips, until the barbershop is deleted.</dd>
  </dl>
</section>
<section class="card">
  <h2>If you are the last Admin</h2>
  <p>The barbershop is deleted with your account. The app offers an export first, and asks you to type the barbershop's name.</p>
  <p class="notice warning">Everyone's access ends at once. All of its data is erased after 14 days.</p>
  <p>Until then, you and anyone who was an Admin in the last 30 days can cancel with the link that we e-mail. Your address is kept for those 14 days for this purpose.</p>
</section>
{% include "cancellation_code.html" %}
{% endblock %}
