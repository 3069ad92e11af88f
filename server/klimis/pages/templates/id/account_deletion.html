{% extends "base.html" %}
{% block title %}{{ t("page.account_deletion") }}{% endblock %}
{% block content %}
<section class="card">
  <h2>Di aplikasi Klimis</h2>
  <ol>
    <li>Buka <strong>Lainnya</strong>. Kapster mengetuk tombol <strong>Akun</strong> di bagian atas.</li>
    <li>Ketuk <strong>Hapus akun</strong>.</li>
    <li>Masukkan kata sandi, lalu konfirmasi.</li>
  </ol>
</section>
<section class="card">
  <h2>Tanpa aplikasi</h2>
  <p>Jika tidak bisa masuk, hubungi {{ operator.name }} di <a href="mailto:{{ operator.email }}">{{ operator.email }}</a> dari alamat e-mail akun Anda. Jangan pernah mengirim kata sandi.</p>
</section>
<section class="card">
  <h2>Yang terjadi pada data Anda</h2>
  <dl>
    <dt>Langsung dihapus</dt>
    <dd>Alamat e-mail, kata sandi, dan posisi saat Anda absen masuk.</dd>
    <dt>Tetap disimpan barbershop</dt>
    <dd>Nama Anda pada penjualan, absensi, dan slip gaji, sampai barbershop dihapus.</dd>
  </dl>
</section>
<section class="card">
  <h2>Jika Anda Admin terakhir</h2>
  <p>Barbershop ikut dihapus bersama akun Anda. Aplikasi lebih dulu menawarkan ekspor, lalu meminta Anda mengetik nama barbershop.</p>
  <p class="notice warning">Akses semua orang langsung berakhir. Semua datanya dimusnahkan setelah 14 hari.</p>
  <p>Sebelum itu, Anda dan siapa pun yang menjadi Admin dalam 30 hari terakhir dapat membatalkannya lewat tautan yang kami kirim. Untuk itu, alamat e-mail Anda disimpan selama 14 hari tersebut.</p>
</section>
{% include "cancellation_code.html" %}
{% endblock %}
