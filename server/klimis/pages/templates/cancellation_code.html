<form class="card" action="/cancel-deletion">
  <h2>{{ t("page.cancellation_code.title") }}</h2>
  <p>{{ t("page.cancellation_code.hint") }}</p>
  <label class="field">
    {{ t("page.cancellation_code.label") }}
    <input name="code" required autocomplete="off" autocapitalize="none" spellcheck="false" />
  </label>
  <input type="hidden" name="lang" value="{{ language }}" />
  <button type="submit">{{ t("page.cancellation_code.submit") }}</button>
</form>
