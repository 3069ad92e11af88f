<script src="/static/refresh.js" defer></script>
<noscript><meta http-equiv="refresh" content="20" /></noscript>
