{% extends "base.html" %}
{% block title %}{{ t("page.privacy") }}{% endblock %}
{% block content %}
<section class="card">
  <h2>Who holds your data</h2>
  <p>Klimis is a point-of-sale and team app for barbershops. This server is run by <strong>{{ operator.name }}</strong>. Each barbershop decides what it records about its own customers and staff.</p>
  <p class="notice">Klimis shows no ads and does not track you across apps. These pages set no cookies.</p>
</section>
<section class="card">
  <h2>What is stored, and why</h2>
  <dl>
    <dt>Your account</dt>
    <dd>Your name, e-mail address and a hash of your password, to sign you in and send you codes.</dd>
    <dt>Your work</dt>
    <dd>Sales, shifts, attendance, commission and payslips, for the barbershop's books.</dd>
    <dt>Pictures</dt>
    <dd>Those that an Admin chooses, such as your photo, without their location or other metadata. Your photo is shown only to the barbershop's team, and is deleted with your account.</dd>
    <dt>Your position</dt>
    <dd>Only at the moment you clock in, to check that you are at the branch, or when you set a branch's location. Never in the background.</dd>
    <dt>Customers</dt>
    <dd>The names, phone numbers, notes, visits and points that the barbershop enters, and the name and phone number that you give when you book on its page.</dd>
    <dt>Technical data</dt>
    <dd>A hash of your network address for about an hour, or a day after a booking, to limit abuse. If crash reporting is on, Sentry receives errors and the type of phone, without customer names or phone numbers.</dd>
  </dl>
  <p>Bluetooth is used only to reach the receipt printer.</p>
</section>
<section class="card">
  <h2>Who can see it</h2>
  <p>A barbershop's Admins see all of its records. Cashiers and barbers see what their role needs. No other barbershop sees any of it. The operator's hosting and e-mail providers handle it to run the service.</p>
  <p>Your phone keeps a copy for working offline. Signing out removes it, except for unsent work and the last 7 days of sent work, which the phone can resend if the server loses it.</p>
</section>
<section class="card">
  <h2>How long it is kept</h2>
  <p>Until you <a href="/account-deletion?lang=en">delete your account</a> or the barbershop is deleted. A deleted barbershop is erased after 14 days. Backups hold a copy until the operator replaces them.</p>
</section>
<section class="card">
  <h2>Questions and requests</h2>
  <p>To see, correct or delete your data, ask the barbershop's Admin, or write to <a href="mailto:{{ operator.email }}">{{ operator.email }}</a>.</p>
</section>
{% endblock %}
