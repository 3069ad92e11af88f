{% extends "base.html" %}
{% block title %}{{ t("page.privacy") }}{% endblock %}
{% block content %}
<section class="card">
  <h2>Siapa yang menyimpan data Anda</h2>
  <p>Klimis adalah aplikasi kasir dan tim untuk barbershop. Server ini dikelola oleh <strong>{{ operator.name }}</strong>. Setiap barbershop menentukan sendiri apa yang dicatat tentang pelanggan dan karyawannya.</p>
  <p class="notice">Klimis tidak menampilkan iklan dan tidak melacak Anda di aplikasi lain. Halaman ini tidak memakai cookie.</p>
</section>
<section class="card">
  <h2>Data yang disimpan dan tujuannya</h2>
  <dl>
    <dt>Akun Anda</dt>
    <dd>Nama, alamat e-mail, dan hash kata sandi, untuk masuk dan mengirimkan kode kepada Anda.</dd>
    <dt>Pekerjaan Anda</dt>
    <dd>Penjualan, shift, absensi, komisi, dan slip gaji, untuk pembukuan barbershop.</dd>
    <dt>Gambar</dt>
    <dd>Yang dipilih Admin, misalnya foto Anda, tanpa lokasi atau metadata lainnya. Foto Anda hanya ditampilkan kepada tim barbershop, dan dihapus bersama akun Anda.</dd>
    <dt>Posisi Anda</dt>
    <dd>Hanya saat absen masuk, untuk memastikan Anda berada di cabang, atau saat Anda mengatur lokasi cabang. Tidak pernah di latar belakang.</dd>
    <dt>Pelanggan</dt>
    <dd>Nama, nomor telepon, catatan, kunjungan, dan poin yang dimasukkan oleh barbershop, serta nama dan nomor telepon yang Anda isi saat booking di halamannya.</dd>
    <dt>Data teknis</dt>
    <dd>Hash alamat jaringan Anda selama sekitar satu jam, atau sehari setelah booking, untuk membatasi penyalahgunaan. Jika laporan error aktif, Sentry menerima error dan jenis ponsel, tanpa nama atau nomor telepon pelanggan.</dd>
  </dl>
  <p>Bluetooth hanya dipakai untuk menghubungi printer struk.</p>
</section>
<section class="card">
  <h2>Siapa yang dapat melihatnya</h2>
  <p>Admin melihat semua catatan barbershop-nya. Kasir dan kapster melihat yang diperlukan perannya. Barbershop lain tidak dapat melihatnya. Penyedia hosting dan e-mail milik pengelola memprosesnya untuk menjalankan layanan.</p>
  <p>Ponsel Anda menyimpan salinan untuk bekerja offline. Salinan dihapus saat Anda keluar, kecuali pekerjaan yang belum terkirim dan kiriman 7 hari terakhir, yang dapat dikirim ulang jika hilang dari server.</p>
</section>
<section class="card">
  <h2>Berapa lama data disimpan</h2>
  <p>Sampai Anda <a href="/account-deletion?lang=id">menghapus akun</a> atau barbershop dihapus. Data barbershop yang dihapus dimusnahkan setelah 14 hari. Salinannya tetap ada di cadangan sampai pengelola menggantinya.</p>
</section>
<section class="card">
  <h2>Pertanyaan dan permintaan</h2>
  <p>Untuk melihat, memperbaiki, atau menghapus data Anda, hubungi Admin barbershop, atau kirim e-mail ke <a href="mailto:{{ operator.email }}">{{ operator.email }}</a>.</p>
</section>
{% endblock %}
